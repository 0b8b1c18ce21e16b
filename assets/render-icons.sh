#!/usr/bin/env bash
# Renders the app icons and the splash images from logo.svg. Requires rsvg-convert.
set -euo pipefail
cd "$(dirname "$0")"

render_icon() {
  local output_file=$1 logo_size=$2 color=$3 background_color=${4:-transparent}
  local offset=$(((1024 - logo_size) / 2))
  sed "s/currentColor/$color/g" logo.svg | rsvg-convert --output "$output_file" \
    --page-width 1024 --page-height 1024 --width "$logo_size" --height "$logo_size" \
    --left "$offset" --top "$offset" --background-color "$background_color"
}

render_icon icon.png 720 '#FFF3D6' '#0B6B5C'
# Android may mask everything outside a centered circle of 626 px.
render_icon adaptive-icon.png 500 '#FFF3D6'
render_icon adaptive-icon-monochrome.png 500 '#FFFFFF'
render_icon splash-icon.png 900 '#0B6B5C'
render_icon splash-icon-dark.png 900 '#4FD1B8'
