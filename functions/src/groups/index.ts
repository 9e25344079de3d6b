import {
  createGroupContract,
  joinGroupByCodeContract,
} from '@streamside/domain/groups/groupCallables';

import { createSharedGroup } from './createGroup';
import { joinByCode } from './joinByCode';
import { createCallable } from '../core/callable';

export const createGroup = createCallable(createGroupContract, createSharedGroup);
export const joinGroupByCode = createCallable(joinGroupByCodeContract, joinByCode);
