import type { EventType } from "@domain/events/event";
import { range } from "es-toolkit";
import type { ComponentType, ReactElement } from "react";
import Svg, { G, Path, Rect } from "react-native-svg";

export const ART_SIZE = { width: 76, height: 44 };

const CHECKER_SIZE = 9.5;
const ROAD_PATH = "M-6 34C8 34 12 12 26 12S44 32 56 30 68 14 84 16";

interface ArtColors {
  foreground: string;
  background: string;
}

function ParkingLotArt({ foreground, background }: ArtColors): ReactElement {
  return (
    <>
      <Path d="M2 4v32M26 4v32M50 4v32M74 4v32M0 36h76" stroke={foreground} strokeWidth={1.5} />
      {[7, 55].map((x) => (
        <G key={x} transform={`translate(${x} 6)`}>
          <Rect width={14} height={26} rx={5} fill={foreground} />
          <Path d="M2.5 7.5q4.5-2 9 0l-1 4h-7zM3.5 18.5h7l.7 3q-4.2 1.4-8.4 0z" fill={background} />
        </G>
      ))}
    </>
  );
}

function RoadArt({ foreground, background }: ArtColors): ReactElement {
  return (
    <>
      <Path d={ROAD_PATH} fill="none" stroke={foreground} strokeWidth={10} />
      <Path d={ROAD_PATH} fill="none" stroke={background} strokeWidth={1.4} strokeDasharray="4 4" />
    </>
  );
}

function BuntingArt({ foreground }: ArtColors): ReactElement {
  return (
    <>
      <Path d="M0 8Q38 26 76 8" fill="none" stroke={foreground} strokeWidth={1.5} />
      <Path
        d="M2 10l12 4.5L4 27zM16.5 15l12.5 2.5L20 32zM31.5 18h13L38 34zM47 17.5L59.5 15 56 32zM62 14.5L74 10l-2 17z"
        fill={foreground}
      />
    </>
  );
}

function CheckeredFlagArt({ foreground }: ArtColors): ReactElement {
  return (
    <>
      {range(4).map((row) => (
        <Path
          key={row}
          d={`M${(row % 2) * CHECKER_SIZE} ${ART_SIZE.height - (row + 0.5) * CHECKER_SIZE}H${ART_SIZE.width}`}
          stroke={foreground}
          strokeWidth={CHECKER_SIZE}
          strokeDasharray={[CHECKER_SIZE, CHECKER_SIZE]}
          opacity={1 - row * 0.27}
        />
      ))}
    </>
  );
}

function ConesArt({ foreground, background }: ArtColors): ReactElement {
  return (
    <>
      {[6, 29, 52].map((x) => (
        <G key={x} transform={`translate(${x} 12)`}>
          <Path d="M7.5 0h3L15 21h3v3H0v-3h3z" fill={foreground} />
          <Path d="M3 11h12" stroke={background} strokeWidth={4} />
        </G>
      ))}
    </>
  );
}

const ART_BY_TYPE: Record<EventType, ComponentType<ArtColors>> = {
  meet: ParkingLotArt,
  drive: RoadArt,
  show: BuntingArt,
  track: CheckeredFlagArt,
  other: ConesArt,
};

export function EventTypeArt({ type, ...colors }: ArtColors & { type: EventType }): ReactElement {
  const Art = ART_BY_TYPE[type];
  return (
    <Svg aria-hidden {...ART_SIZE} opacity={0.65}>
      <Art {...colors} />
    </Svg>
  );
}
