import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, COMPACT_FONT_SCALE } from "../../components/AppText";
import { RoundButton } from "../../components/RoundButton";
import { createThemedStyles, radius, space } from "../../components/theme";
import { useIsKeyAvailable } from "../../features/remote/hooks";
import { CaptionedKey, KEY_SIZE, KeyColumn, KeyRow } from "./CaptionedKeys";
import { DirectionPad } from "./DirectionPad";
import { KeyButton } from "./KeyButton";
import { NumberPadSheet } from "./NumberPadSheet";

export function ButtonPanel() {
  const { t } = useTranslation();
  const hasNumberKeys = useIsKeyAvailable("NUM_0");
  const [isNumberPadOpen, setNumberPadOpen] = useState(false);
  return (
    <>
      <DirectionPad />
      <KeyRow>
        <CaptionedKey remoteKey="BACK" />
        <CaptionedKey remoteKey="HOME" />
        <CaptionedKey remoteKey="MENU" />
        <CaptionedKey remoteKey="PLAY_PAUSE" />
      </KeyRow>
      <KeyRow>
        <Rocker
          caption={t("remote.volumeCaption")}
          upButton={<KeyButton remoteKey="VOL_UP" icon="add" size={KEY_SIZE} />}
          downButton={<KeyButton remoteKey="VOL_DOWN" icon="remove" size={KEY_SIZE} />}
        />
        <CaptionedKey remoteKey="MUTE" />
        <KeyColumn caption={t("remote.numbers")}>
          <RoundButton
            icon="keypad-outline"
            label={t("remote.numbers")}
            size={KEY_SIZE}
            fill="muted"
            disabled={!hasNumberKeys}
            onPress={() => setNumberPadOpen(true)}
          />
        </KeyColumn>
        <Rocker
          caption={t("remote.channelCaption")}
          upButton={<KeyButton remoteKey="CH_UP" size={KEY_SIZE} />}
          downButton={<KeyButton remoteKey="CH_DOWN" size={KEY_SIZE} />}
        />
      </KeyRow>
      {isNumberPadOpen && hasNumberKeys && (
        <NumberPadSheet onClose={() => setNumberPadOpen(false)} />
      )}
    </>
  );
}

interface RockerProps {
  caption: string;
  upButton: ReactNode;
  downButton: ReactNode;
}

function Rocker({ caption, upButton, downButton }: RockerProps) {
  const styles = useStyles();
  return (
    <KeyColumn>
      <View style={styles.rocker}>
        {upButton}
        <AppText
          aria-hidden
          variant="badge"
          color="mutedText"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {caption}
        </AppText>
        {downButton}
      </View>
    </KeyColumn>
  );
}

const useStyles = createThemedStyles((palette) => ({
  rocker: {
    alignItems: "center",
    gap: 6,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.muted,
  },
}));
