#!/bin/bash
# Xcode build phase: checks the release configuration and adds the optional settings to the built app.
set -eo pipefail

if [ -f "$SRCROOT/.xcode.env.local" ]; then
  source "$SRCROOT/.xcode.env.local"
fi

if [ "$CONFIGURATION" = Debug ]; then
  # Metro and the development API use cleartext HTTP on the local network.
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
elif [[ "$SAWA_API_URL" != https://* ]]; then
  echo "error: A release build requires SAWA_API_URL to start with https://. See docs/phone-build.md." >&2
  exit 1
fi

if [ -f "$SRCROOT/GoogleService-Info.plist" ]; then
  cp "$SRCROOT/GoogleService-Info.plist" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi
