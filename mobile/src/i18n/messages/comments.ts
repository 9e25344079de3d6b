import { defineMessages } from '../defineMessages';

export const comments = defineMessages({}, {});
