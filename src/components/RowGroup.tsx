import { Children, Fragment, isValidElement, type PropsWithChildren } from "react";
import { View } from "react-native";
import { Divider } from "react-native-paper";

import { AppText } from "./AppText";
import { createThemedStyles, radius, space } from "./theme";

export function GroupCaption({ children }: { children: string }) {
  const styles = useStyles();
  return (
    <AppText role="heading" variant="detailStrong" color="mutedText" style={styles.caption}>
      {children}
    </AppText>
  );
}

/** A card with a divider between each of its children. */
export function RowGroup({ caption, children }: PropsWithChildren<{ caption?: string }>) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {caption !== undefined && <GroupCaption>{caption}</GroupCaption>}
      <View style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && <Divider bold />}
            {child}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  group: { gap: space.sm },
  caption: { textTransform: "uppercase", paddingHorizontal: space.xs },
  card: {
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
    overflow: "hidden",
  },
}));
