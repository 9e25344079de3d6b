import { defineMessages } from '../defineMessages';

export const profiles = defineMessages({}, {});
