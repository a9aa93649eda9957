import { StyleSheet, View } from "react-native";

import { AppText } from "../../src/components/AppText";
import { Icon, type IconName } from "../../src/components/Icon";
import { Landscape } from "../../src/components/Landscape";
import { darkPalette, radius, space } from "../../src/components/theme";
import { HOME_MENU_ROWS } from "../tv/screenState";
import type { TvScreenState } from "../tv/types";

type TileLabel = (typeof HOME_MENU_ROWS)[number][number];

const TILE_ICONS: Record<TileLabel, IconName> = {
  "Live TV": "tv",
  Films: "film",
  Series: "albums",
  Nature: "leaf",
  Music: "musical-notes",
  Photos: "images",
  Inputs: "enter",
  "Set-up": "settings",
};

function MenuTile({ label, isFocused }: { label: TileLabel; isFocused: boolean }) {
  const color = isFocused ? "page" : "text";
  return (
    <View aria-current={isFocused} style={[styles.tile, isFocused && styles.focusedTile]}>
      <Icon name={TILE_ICONS[label]} size={22} color={color} />
      <AppText variant="detailStrong" color={color}>
        {label}
      </AppText>
    </View>
  );
}

export function TvHomeMenu({ focus }: Pick<TvScreenState, "focus">) {
  return (
    <View style={styles.menu}>
      <Landscape scene="dawn" />
      {HOME_MENU_ROWS.map((labels, row) => (
        <View key={row} style={styles.row}>
          {labels.map((label, column) => (
            <MenuTile
              key={label}
              label={label}
              isFocused={row === focus.row && column === focus.column}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1, justifyContent: "flex-end", gap: space.md, padding: "4%" },
  row: { height: "21%", minHeight: 52, flexDirection: "row", gap: space.md },
  tile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    borderRadius: radius.md,
    backgroundColor: darkPalette.card,
  },
  focusedTile: { backgroundColor: darkPalette.text, transform: [{ scale: 1.05 }] },
});
