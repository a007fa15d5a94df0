import assert from 'node:assert/strict';

import { listExpoProjects } from './autolinking';
import { KOTLIN_PACKAGE } from './paths';

export function checkAutolinking(): void {
  const classNames = listExpoProjects().flatMap((project) => [
    ...project.modules.map(({ classifier }) => classifier),
    ...project.packages,
  ]);
  for (const simpleName of ['SottoDeviceModule', 'SottoDevicePackage']) {
    const expectedClassName = `${KOTLIN_PACKAGE}.${simpleName}`;
    assert.ok(classNames.includes(expectedClassName), `${expectedClassName} is not autolinked`);
  }
}
