export { AlertSheet } from './AlertSheet';
export { NoticeBar, type NoticeBarProps } from './NoticeBar';
export { useDelayedFlag } from './useDelayedFlag';
export { useSeenIds } from './useSeenIds';
