import './core/firebase';

export * from './accounts';
export * from './attendance';
export * from './auth';
export * from './comments';
export * from './conversations';
export * from './groups';
export * from './moderation';
export * from './notifications';
export * from './photos';
export * from './posts';
export * from './profiles';
export * from './reactions';
export * from './scripture';
