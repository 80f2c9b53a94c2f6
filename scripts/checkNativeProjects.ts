/** Checks what can be checked in the native projects without a platform SDK. Compiles nothing. */
import { checkAutolinking } from './nativeChecks/checkAutolinking';
import { checkSourceSyntax } from './nativeChecks/checkSourceSyntax';
import { checkXcodeProject } from './nativeChecks/checkXcodeProject';
import { checkXmlSyntax } from './nativeChecks/checkXmlSyntax';

/** Each check returns one message per error. */
const CHECKS: Record<string, () => string[] | Promise<string[]>> = {
  'Swift and Kotlin syntax': checkSourceSyntax,
  'XML and property list syntax': checkXmlSyntax,
  'Xcode project': checkXcodeProject,
  Autolinking: checkAutolinking,
};

async function runChecks(): Promise<void> {
  for (const [checkName, runCheck] of Object.entries(CHECKS)) {
    const errors = await runCheck();
    console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
    for (const error of errors) console.error(`  ${error}`);
    if (errors.length > 0) process.exitCode = 1;
  }
}

void runChecks();
