import { defineMessages } from '../defineMessages';

export const alerts = defineMessages({}, {});
