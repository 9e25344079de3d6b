import { defineMessages } from '../defineMessages';

export const notes = defineMessages({}, {});
