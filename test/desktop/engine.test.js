import { desktop } from '../support/compress';
import { engineContract } from '../support/engineContract';

engineContract(
  () => desktop,
  file => file,
);
