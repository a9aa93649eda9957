import { View } from "react-native";

import { StatusMessage } from "../../src/components/StatusMessage";
import { createThemedStyles, space } from "../../src/components/theme";

export function HostStopped() {
  return (
    <View style={useStyles().page}>
      <StatusMessage
        icon="power"
        title="The dev server has stopped"
        message="Start it again with npm run dev, then reload."
        action={{ label: "Reload", onPress: () => location.reload() }}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  page: { flex: 1, padding: space.xl, backgroundColor: palette.page },
}));
