import { faultsOf } from './deploymentFaults';
import { OperatorError, readAccessToken, runOperatorCommand } from './operator';
import { deployedParameters } from './parameters';

runOperatorCommand({
  usage: 'npm run check-deployment -- --project ID',
  async run({ projectId }) {
    const { REGION: region } = deployedParameters(projectId);
    const faults = await faultsOf({
      projectId,
      region,
      accessToken: await readAccessToken(),
      fetch,
    });
    if (faults.length > 0) throw new OperatorError(faults.join('\n'));
    console.log('The database, its rules and indexes, sign-in and every function are in order.');
  },
});
