import { policies } from '@streamside/domain/accounts/policies';
import type { Locale } from '@streamside/domain/fields';

import { accounts, auth, settings, setup } from './messages/accounts';
import { activity } from './messages/activity';
import { appLock } from './messages/appLock';
import { audience } from './messages/audience';
import { comments, reactions } from './messages/comments';
import { common, dates } from './messages/common';
import { composer } from './messages/composer';
import { conversations } from './messages/conversations';
import { entry } from './messages/entry';
import { errors } from './messages/errors';
import { feed } from './messages/feed';
import { groups } from './messages/groups';
import { invitations } from './messages/invitations';
import { journal } from './messages/journal';
import { lifePosts } from './messages/lifePosts';
import { moderation } from './messages/moderation';
import { newSharing } from './messages/newSharing';
import { notes } from './messages/notes';
import { alerts, notifications } from './messages/notifications';
import { photos } from './messages/photos';
import { posts } from './messages/posts';
import { prayers } from './messages/prayers';
import { profiles } from './messages/profiles';
import { reader } from './messages/reader';
import { restrictions } from './messages/restrictions';
import { review } from './messages/review';
import { schedules } from './messages/schedules';
import { scripture } from './messages/scripture';

const AREAS = {
  accounts,
  activity,
  alerts,
  appLock,
  audience,
  auth,
  comments,
  common,
  composer,
  conversations,
  dates,
  entry,
  errors,
  feed,
  groups,
  invitations,
  journal,
  lifePosts,
  moderation,
  newSharing,
  notes,
  notifications,
  photos,
  policies,
  posts,
  prayers,
  profiles,
  reactions,
  reader,
  restrictions,
  schedules,
  review,
  scripture,
  settings,
  setup,
};

type Resource<Language extends Locale> = {
  [Area in keyof typeof AREAS]: (typeof AREAS)[Area][Language];
};

function selectLanguage<Language extends Locale>(locale: Language): Resource<Language> {
  const entries = Object.entries(AREAS).map(([area, messages]) => [area, messages[locale]]);
  return Object.fromEntries(entries) as Resource<Language>;
}

export const en = selectLanguage('en');
export const ko = selectLanguage('ko');
