import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

import type { Haptics } from "../features/remote/services";
import { ignoreError } from "../shared/async";

export const haptics: Haptics = {
  playKeyFeedback: () => void impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError),
};
