import { defineMessages } from '../defineMessages';

export const activity = defineMessages({}, {});
