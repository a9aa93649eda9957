import { findDescendants, getChildText, parseXml, type XmlElement } from "../xml";

export interface VolumeRange {
  minimum: number;
  maximum: number;
  step: number;
  /** The service lists its actions, and SetVolume is not among them. */
  isFixed: boolean;
}

export const DEFAULT_VOLUME_RANGE: VolumeRange = {
  minimum: 0,
  maximum: 100,
  step: 1,
  isFixed: false,
};

/** Null when `parent` has no child `name` that holds an integer. */
export function readInteger(parent: XmlElement, name: string): number | null {
  const text = getChildText(parent, name);
  return /^[+-]?\d{1,9}(\.0+)?$/.test(text) ? Number(text) : null;
}

function findByName(elements: XmlElement[], name: string): XmlElement | undefined {
  return elements.find(
    (element) => getChildText(element, "name").toLowerCase() === name.toLowerCase(),
  );
}

/** Reads a RenderingControl service description. A missing or empty range counts as 0 to 100. */
export function parseVolumeRange(scpdXml: string): VolumeRange {
  const document = parseXml(scpdXml);
  const actions = findDescendants(document, "action");
  const isFixed = actions.length > 0 && !findByName(actions, "SetVolume");
  const defaultRange = { ...DEFAULT_VOLUME_RANGE, isFixed };

  const variable = findByName(findDescendants(document, "stateVariable"), "Volume");
  const range = variable && findDescendants(variable, "allowedValueRange")[0];
  if (!range) return defaultRange;

  const minimum = readInteger(range, "minimum") ?? defaultRange.minimum;
  const maximum = readInteger(range, "maximum") ?? defaultRange.maximum;
  const step = Math.max(1, readInteger(range, "step") ?? defaultRange.step);
  return maximum - minimum >= step ? { minimum, maximum, step, isFixed } : defaultRange;
}
