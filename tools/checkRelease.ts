import { rmSync } from 'node:fs';
import { checkBundle } from './release/checkBundle';
import { checkAutolinking, checkCodegen } from './release/checkLinking';
import { OUTPUT, PLATFORMS } from './release/commands';

/** Each throws, or says in a few words what it found. None needs a phone SDK. */
const checks = {
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  bundle: checkBundle,
};

rmSync(OUTPUT, { recursive: true, force: true });
for (const [name, check] of Object.entries(checks)) {
  for (const platform of PLATFORMS) {
    try {
      console.log(`ok    ${platform} ${name}: ${check(platform)}`);
    } catch (error) {
      console.error(`FAIL  ${platform} ${name}: ${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
}
