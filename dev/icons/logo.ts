export interface LogoStyle {
  sofaColor: string;
  beamColor: string;
  /** Top and bottom colours of a gradient. The background is transparent when omitted. */
  background?: [string, string];
  /** Size of the mark relative to its size in the app icon. */
  scale: number;
}

const CENTER = 512;
const BEAM_ORIGIN_Y = 494;
const BEAM_RADII = [108, 202, 296];
const BEAM_HALF_ANGLE = (44 * Math.PI) / 180;

// Two cushions, the frame and two legs. Gaps keep the parts distinct in a single colour.
const SOFA_SHAPES = `
  <path d="M352 478H460A40 40 0 0 1 500 518V644H342V628A84 84 0 0 0 273 546A80 80 0 0 1 352 478Z"/>
  <path d="M672 478H564A40 40 0 0 0 524 518V644H682V628A84 84 0 0 1 751 546A80 80 0 0 0 672 478Z"/>
  <path d="M198 628A60 60 0 0 1 318 628V668H706V628A60 60 0 0 1 826 628V716A68 68 0 0 1 758 784H266A68 68 0 0 1 198 716Z"/>
  <path d="M272 780H332L314 828A22 22 0 0 1 272 820Z"/>
  <path d="M752 780H692L710 828A22 22 0 0 0 752 820Z"/>`;

function drawBeamArc(radius: number): string {
  const halfWidth = radius * Math.sin(BEAM_HALF_ANGLE);
  const y = BEAM_ORIGIN_Y - radius * Math.cos(BEAM_HALF_ANGLE);
  return `<path d="M${CENTER - halfWidth} ${y}A${radius} ${radius} 0 0 1 ${CENTER + halfWidth} ${y}"/>`;
}

function drawBackground([topColor, bottomColor]: [string, string]): string {
  return `
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <rect width="1024" height="1024" fill="url(#background)"/>`;
}

/** Returns a 1024×1024 SVG of a sofa under a broadcast beam. */
export function drawLogo({ sofaColor, beamColor, background, scale }: LogoStyle): string {
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
      ${background ? drawBackground(background) : ""}
      <g transform="translate(${CENTER} ${CENTER}) scale(${scale}) translate(-${CENTER} -${CENTER})">
        <g fill="${sofaColor}">${SOFA_SHAPES}</g>
        <g fill="none" stroke="${beamColor}" stroke-width="52" stroke-linecap="round">
          ${BEAM_RADII.map(drawBeamArc).join("")}
        </g>
      </g>
    </svg>`;
}
