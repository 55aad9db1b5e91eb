import {findMissingPrerequisites} from '../../dev/stack/findMissingPrerequisites';
import {deleteSites} from './sites';

export default function setUpRun() {
  const problems = findMissingPrerequisites();
  if (problems.length > 0) {
    throw new Error(problems.join('\n\n'));
  }
  deleteSites();
  return deleteSites;
}
