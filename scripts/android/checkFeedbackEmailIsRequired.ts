import assert from 'node:assert/strict';

import { runTool } from './runTool';

export function checkFeedbackEmailIsRequired(): void {
  assert.throws(
    () => runTool(['expo', 'config'], { NODE_ENV: 'production', FEEDBACK_EMAIL: '' }),
    /FEEDBACK_EMAIL must be set/,
  );
}
