export { getTimeZoneCity, getTimeZoneSearchText, TIME_ZONES } from './lib/timeZones';
export { useCreateBusiness, useCurrencyCodes, useUpdateBusiness } from './model/useBusiness';
