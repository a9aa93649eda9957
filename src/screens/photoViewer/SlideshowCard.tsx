import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RowAccessory } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { SegmentedControl } from "../../components/SegmentedControl";
import { SwitchRow } from "../../components/SwitchRow";
import { usePhotoCaster } from "../../features/photos/context";
import { SLIDESHOW_INTERVALS_SECONDS } from "../../features/photos/slideshow";
import { useStore } from "../../shared/react/useStore";

export function SlideshowCard() {
  const { t } = useTranslation();
  const { slideshow } = usePhotoCaster();
  const state = useStore(slideshow);
  return (
    <RowGroup>
      <View>
        <SwitchRow
          icon="play"
          title={t("photos.viewer.slideshow")}
          value={state.isRunning}
          onChange={(isRunning) => slideshow.updateSlideshow({ isRunning })}
        />
        <RowAccessory>
          <SegmentedControl
            label={t("photos.viewer.interval")}
            values={SLIDESHOW_INTERVALS_SECONDS}
            selectedValue={state.intervalSeconds}
            getLabel={(seconds) => t("common.time.seconds", { seconds })}
            onSelect={(intervalSeconds) => slideshow.updateSlideshow({ intervalSeconds })}
          />
        </RowAccessory>
      </View>
    </RowGroup>
  );
}
