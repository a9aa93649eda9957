import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { AppText } from "../../src/components/AppText";
import { RowGroup } from "../../src/components/RowGroup";
import { Tappable } from "../../src/components/Tappable";
import { createThemedStyles, radius, space } from "../../src/components/theme";
import type { TvState } from "../rpc/types";
import { useHost, useSimulationState } from "./hostContext";

const SEGMENT_WIDTH = 74;

const ON_OFF_OPTIONS = { On: true, Off: false };
const OS_OPTIONS = { Android: "android", iOS: "ios" } as const;
const NETWORK_ACCESS_OPTIONS = { Allowed: "granted", Denied: "denied" } as const;
const LIBRARY_OPTIONS = { Files: "files", Empty: 0, "10,000": 10_000 } as const;
const MEDIA_PERMISSION_OPTIONS = {
  Allowed: "granted",
  Limited: "limited",
  Denied: "denied",
  "Not asked": "undetermined",
} as const;

interface SwitchProps<Value> {
  label: string;
  /** Values by label. */
  options: Record<string, Value>;
  value: Value;
  onChange(value: Value): void;
}

/** Smaller and plainer than the app's controls, so that it does not compete with them. */
function Switch<Value>({ label, options, value, onChange }: SwitchProps<Value>) {
  const styles = useStyles();
  const entries = Object.entries(options);
  return (
    <View style={{ flexGrow: entries.length, flexBasis: entries.length * SEGMENT_WIDTH }}>
      <AppText variant="detailStrong">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {entries.map(([optionLabel, optionValue]) => (
          <Tappable
            key={optionLabel}
            role="radio"
            aria-checked={optionValue === value}
            onPress={() => onChange(optionValue)}
            style={[styles.option, optionValue === value && styles.selectedOption]}
          >
            <AppText variant="detailStrong" color={optionValue === value ? "accent" : "mutedText"}>
              {optionLabel}
            </AppText>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

function SwitchLine({ children }: PropsWithChildren) {
  return <View style={useStyles().line}>{children}</View>;
}

function SwitchGroup({ children }: PropsWithChildren) {
  return <View style={useStyles().group}>{children}</View>;
}

function TvSwitches({ tv }: { tv: TvState }) {
  const { setTvPower, setTvError } = useHost().controls;
  return (
    <SwitchGroup>
      <SwitchLine>
        <Switch
          label="TV power"
          options={ON_OFF_OPTIONS}
          value={tv.isPoweredOn}
          onChange={(isPoweredOn) => setTvPower(tv.name, isPoweredOn)}
        />
        <Switch
          label="TV playback"
          options={{ Normal: false, Error: true }}
          value={tv.hasError}
          onChange={(hasError) => setTvError(tv.name, hasError)}
        />
      </SwitchLine>
    </SwitchGroup>
  );
}

export function PhoneSwitches() {
  const { setSwitches } = useHost().controls;
  const { switches } = useSimulationState();
  return (
    <SwitchGroup>
      <SwitchLine>
        <Switch
          label="Phone"
          options={OS_OPTIONS}
          value={switches.os}
          onChange={(os) => setSwitches({ os })}
        />
        <Switch
          label="Wi-Fi"
          options={ON_OFF_OPTIONS}
          value={switches.isWifiOn}
          onChange={(isWifiOn) => setSwitches({ isWifiOn })}
        />
        <Switch
          label="Local network access"
          options={NETWORK_ACCESS_OPTIONS}
          value={switches.localNetworkAccess}
          onChange={(localNetworkAccess) => setSwitches({ localNetworkAccess })}
        />
      </SwitchLine>
      <SwitchLine>
        <Switch
          label="Photo and video access"
          options={MEDIA_PERMISSION_OPTIONS}
          value={switches.mediaPermission}
          onChange={(mediaPermission) => setSwitches({ mediaPermission })}
        />
        <Switch
          label="Library"
          options={LIBRARY_OPTIONS}
          value={switches.library}
          onChange={(library) => setSwitches({ library })}
        />
      </SwitchLine>
    </SwitchGroup>
  );
}

export function Switches({ tv }: { tv: TvState | undefined }) {
  return (
    <RowGroup>
      {tv && <TvSwitches tv={tv} />}
      <PhoneSwitches />
    </RowGroup>
  );
}

const useStyles = createThemedStyles((palette) => ({
  group: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: space.lg, rowGap: space.md },
  track: {
    flexDirection: "row",
    marginTop: 6,
    padding: 3,
    borderRadius: radius.md,
    backgroundColor: palette.muted,
  },
  option: {
    flex: 1,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.md - 3,
  },
  selectedOption: { backgroundColor: palette.card },
}));
