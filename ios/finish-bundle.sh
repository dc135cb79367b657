#!/bin/sh
# An Xcode build phase, for what depends on the build and cannot be said in the project.
set -e

firebase="$SRCROOT/Nogoya/GoogleService-Info.plist"
if [ -f "$firebase" ]; then
  cp "$firebase" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi

# Only a debug build may talk in clear text, to Metro and the dev server.
if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
