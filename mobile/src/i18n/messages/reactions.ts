import { defineMessages } from '../defineMessages';

export const reactions = defineMessages({}, {});
