import { View } from "react-native";

import { AppText } from "../../src/components/AppText";
import { createThemedStyles } from "../../src/components/theme";
import type { AdSlot } from "../../src/features/ads/types";

function PlaceholderBanner() {
  return (
    <View style={useStyles().banner}>
      <AppText variant="caption" color="mutedText">
        Advertisement
      </AppText>
    </View>
  );
}

export const placeholderAdSlot: AdSlot = {
  showBanner: () => <PlaceholderBanner />,
  maybeShowInterstitial: async () => false,
};

const useStyles = createThemedStyles((palette) => ({
  banner: {
    height: 50,
    alignItems: "center",
    justifyContent: "center",
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.page,
  },
}));
