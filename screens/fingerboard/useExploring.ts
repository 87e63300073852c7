import { useEffect, useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import {
  doubleStop,
  spotsOf,
  type Position,
  type Spot,
} from '../../music/fingerboard';
import type { Key } from '../../music/key';
import { spellTogether } from '../../music/spelling';
import { openStringHz } from '../../music/strings';
import { temperedHz } from '../../music/temperament';
import { useSettings } from '../../state/hooks';
import { usePlayer } from '../shared/usePlayer';

/** What is lit on the fingerboard, and sounds. */
export interface Selection {
  /** One note, or the two of a double stop. */
  sounded: readonly Spot[];
  lit: readonly Spot[];
}

const NOTHING: Selection = { sounded: [], lit: [] };

function plainlySpelled(spots: readonly Spot[]): readonly Spot[] {
  const [low, high] = spots;
  return high
    ? spellTogether(low.spelling, high.spelling).map((spelling, index) => ({
        ...spots[index],
        spelling,
      }))
    : spots;
}

/** The spots of a position, and the two ways to choose among them. */
export function useExploring(
  position: Position,
  key: Key | null,
  pairing: boolean,
) {
  const player = usePlayer();
  const [settings] = useSettings();
  const spots = useMemo(() => spotsOf(position, key), [position, key]);
  const [chosen, setChosen] = useState(NOTHING);
  // A choice belongs to the position and key that it was made in.
  const selection = chosen.lit.every(spot => spots.includes(spot))
    ? chosen
    : NOTHING;

  useEffect(() => {
    player.prepare(settings.sound);
  }, [player, settings.sound]);

  function choose(sounded: readonly Spot[], lit = sounded) {
    const hz = sounded.map(({ finger, string, spelling }) =>
      finger === 0
        ? openStringHz(string, settings)
        : temperedHz(spelling, key?.tonic ?? null, settings),
    );
    player.play({ hz, sound: settings.sound });
    setChosen({ sounded: key ? sounded : plainlySpelled(sounded), lit });
  }

  return {
    spots,
    selection,
    chooseSpot: useLatestCallback((spot: Spot) =>
      choose(pairing ? doubleStop(selection.lit, spot) : [spot]),
    ),
    choosePitch: useLatestCallback((spot: Spot) =>
      choose(
        [spot],
        spots.filter(({ midi }) => midi === spot.midi),
      ),
    ),
  };
}
