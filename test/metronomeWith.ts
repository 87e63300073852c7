import * as v from 'valibot';
import {
  MetronomeSchema,
  type MetronomeSettings,
} from '../practice/metronome/settings';

type Changes = {
  [Field in keyof MetronomeSettings]?: Partial<MetronomeSettings[Field]>;
};

/** The default settings, but for the given ones. */
export function metronomeWith(changes: Changes): MetronomeSettings {
  return v.parse(MetronomeSchema, changes);
}
