import {
  setGroupNoticeContract,
  setGroupReadingsContract,
} from '@streamside/domain/schedules/scheduleCallables';

import { writeGroupNotice } from './groupNotice';
import { writeGroupReadings } from './groupReadings';
import { createCallable } from '../core/callable';

export const setGroupReadings = createCallable(setGroupReadingsContract, writeGroupReadings);
export const setGroupNotice = createCallable(setGroupNoticeContract, writeGroupNotice);
