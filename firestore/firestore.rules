rules_version = '2';

// Everything that no rule allows is denied. Text limits mirror domain/src/limits.ts.
service cloud.firestore {
  match /databases/{database}/documents {

    // ---- Identity and access ----

    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    // A deleted user's token stays valid for up to an hour; their access list does not.
    function hasAccount() {
      return isSignedIn()
        && exists(/databases/$(database)/documents/accessLists/$(request.auth.uid));
    }

    function isOwner(userId) {
      return isUser(userId) && hasAccount();
    }

    function getAccessList() {
      return get(/databases/$(database)/documents/accessLists/$(request.auth.uid)).data;
    }

    function getGroupIds() {
      return getAccessList().groupIds;
    }

    // The server's verdicts (domain/src/moderation/restriction.ts) cost no further document read.
    function hasAllowance() {
      return getAccessList().get('limitEndsAt', request.time) <= request.time;
    }

    function isSuspended() {
      return 'suspensionReason' in getAccessList();
    }

    function isLeader(groupId) {
      return isSignedIn()
        && request.auth.uid in get(/databases/$(database)/documents/groups/$(groupId)).data.leaderIds;
    }

    function hasBlocked(blockerId, blockedId) {
      return exists(/databases/$(database)/documents/blocks/$(blockerId + '_' + blockedId));
    }

    function isEitherBlocked(firstUserId, secondUserId) {
      return hasBlocked(firstUserId, secondUserId) || hasBlocked(secondUserId, firstUserId);
    }

    // Authorizes by the id alone, so that a denial does not reveal whether the document exists.
    function isIdSuffixUser(documentId) {
      return isSignedIn() && documentId.matches('.+_' + request.auth.uid);
    }

    // ---- Field validation ----

    function hasExactKeys(data, keys) {
      return data.keys().toSet() == keys.toSet();
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function isUnchanged(key) {
      return request.resource.data[key] == resource.data[key];
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isNonBlankText(value, maxLength) {
      return isText(value, maxLength) && value.trim().size() > 0;
    }

    // Mirrors BLANK_PATTERN in domain/src/fields.ts.
    function isName(value, maxLength) {
      return isText(value, maxLength)
        && !value.matches('[\\p{Z}\\p{Cc}\\p{Cf}\\p{M}\\x{115F}\\x{1160}\\x{2800}\\x{3164}\\x{FFA0}]*');
    }

    function isId(value) {
      return value.matches('[\\w-]{1,200}');
    }

    // Rules have no loop. Only a list of strings is unchanged by joining and splitting it.
    function isListOf(value, maxCount, itemPattern) {
      return value is list && value.size() <= maxCount
        && (value.size() == 0
          || (value.join(',').split(',') == value
            && (value.join(',') + ',').matches('((' + itemPattern + '),)+')));
    }

    function isIdList(value, maxCount) {
      return isListOf(value, maxCount, '[\\w-]{1,200}');
    }

    // A calendar day as yyyy-MM-dd: any month's, then February 29 of a leap year.
    function getDatePattern() {
      return '\\d{4}-((0[13578]|1[02])-(0[1-9]|[12]\\d|3[01])|(0[469]|11)-(0[1-9]|[12]\\d|30)|02-(0[1-9]|1\\d|2[0-8]))'
        + '|(\\d\\d([2468][048]|[13579][26]|0[48])|([02468][048]|[13579][26])00)-02-29';
    }

    function isLocalDate(value) {
      return value.matches(getDatePattern());
    }

    function isTimeOfDay(value) {
      return value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    function hasValidPassage(data) {
      return (data.passageRef == null || isText(data.passageRef, 40))
        && data.passageLocale in [null, 'en', 'ko'];
    }

    function isPhoto(photo, parentPath) {
      return photo.size() == 4
        && photo.key.matches(parentPath + '/photos/[\\w-]{1,64}')
        && photo.width is int && photo.height is int && photo.brightness is int;
    }

    function isPhotoUpload(data) {
      return hasExactKeys(data, ['ownerId', 'bytes', 'createdAt'])
        && isOwner(data.ownerId)
        && hasAllowance()
        && data.bytes is bytes && data.bytes.size() <= 1000000
        && data.createdAt == request.time;
    }

    function isNextRevision(data) {
      return data.revision == (resource == null ? 1 : resource.data.revision + 1)
        && isText(data.writeId, 64)
        && isText(data.deviceId, 64)
        && data.updatedAt == request.time;
    }

    function hasValidChangeTimes(data) {
      let changeTimes = data.get('changeTimes', {});
      return data.keys().hasAll(changeTimes.keys())
        && changeTimes.values().join(',').matches('[\\d,]{0,500}');
    }

    function isTombstone(data, ownerKey) {
      return data.status == 'deleted'
        && hasExactKeys(data, [ownerKey, 'status', 'revision', 'writeId', 'deviceId', 'updatedAt']);
    }

    // ---- Accounts ----

    match /users/{userId} {
      allow get: if hasAccount();
      allow update: if isOwner(userId)
        && !isSuspended()
        && changesOnly(['displayName', 'churchName', 'avatar'])
        && isName(request.resource.data.displayName, 30)
        && isText(request.resource.data.churchName, 40)
        && (request.resource.data.avatar == null
          || isPhoto(request.resource.data.avatar, 'users/' + userId));

      match /photos/{photoId} {
        allow get: if hasAccount();
        allow create, update: if isUser(userId)
          && isPhotoUpload(request.resource.data)
          && !isSuspended();
        allow delete: if isOwner(userId);
      }
    }

    match /userSettings/{userId} {
      function isValidSettings(settings) {
        return settings.locale in ['en', 'ko']
          && settings.themeMode in ['light', 'dark', 'system']
          && settings.colorTheme in ['lavender', 'olive', 'river', 'clay', 'rose']
          && settings.textSize in ['default', 'large', 'largest']
          && isText(settings.timezone, 64)
          && (isUnchanged('guidelinesAcceptedAt') || settings.guidelinesAcceptedAt == request.time)
          && (isUnchanged('faithRecordsConsentedAt')
            || settings.faithRecordsConsentedAt == request.time)
          && isId(settings.get('preferredScheduleId', 'none'))
          && isIdList(settings.mutedConversationIds, 1000)
          && isIdList(settings.lastTargetGroupIds, 20)
          && hasValidChangeTimes(settings);
      }

      allow get: if isUser(userId);
      allow update: if isOwner(userId)
        && changesOnly([
          'preferredScheduleId',
          'locale', 'themeMode', 'colorTheme', 'textSize', 'timezone', 'guidelinesAcceptedAt',
          'faithRecordsConsentedAt', 'mutedConversationIds', 'lastTargetGroupIds', 'changeTimes'
        ])
        && isValidSettings(request.resource.data);
    }

    match /notificationPrefs/{userId} {
      function isValidPrefs(prefs) {
        return prefs.dailyWord is bool && isTimeOfDay(prefs.dailyWordTime)
          && prefs.meditationReminder is bool && isTimeOfDay(prefs.reminderTime)
          && prefs.activity is bool
          && hasValidChangeTimes(prefs)
          && prefs.hasSeenReminderOffer is bool
          && (prefs.pushToken == null || isText(prefs.pushToken, 4096));
      }

      allow get: if isUser(userId);
      allow update: if isOwner(userId)
        && changesOnly([
          'dailyWord', 'dailyWordTime', 'meditationReminder', 'reminderTime', 'activity',
          'hasSeenReminderOffer', 'pushToken', 'changeTimes'
        ])
        && isValidPrefs(request.resource.data);
    }

    // A device asks, signed out, whether to erase what a former user left on it.
    match /accountDeletions/{userId} {
      allow get: if true;
    }

    match /accessLists/{userId} {
      allow get: if isUser(userId);
    }

    // ---- Groups ----

    match /groups/{groupId} {
      allow read: if isSignedIn() && request.auth.uid in resource.data.memberIds;
    }

    match /memberNames/{groupId} {
      allow get: if hasAccount() && groupId in getGroupIds();
    }

    match /groupInvites/{groupId} {
      allow get: if isLeader(groupId);
    }

    match /groupDirectory/{groupId} {
      allow get: if hasAccount();
      allow list: if hasAccount() && request.query.limit <= 20 && resource.data.isListed == true;
    }

    match /memberships/{membershipId} {
      allow read: if isUser(resource.data.userId)
        || (isSignedIn() && resource.data.groupId in getGroupIds());
    }

    match /joinRequests/{requestId} {
      allow get: if isIdSuffixUser(requestId) || isLeader(requestId.split('_')[0]);
      allow list: if isUser(resource.data.userId) || isLeader(resource.data.groupId);
    }

    // ---- Schedules and sharing marks ----

    // These ids are a group's id, an underscore, and a month or a date.
    function isInGroupOf(documentId) {
      return isSignedIn() && documentId.replace('_[0-9-]+$', '') in getGroupIds();
    }

    match /readingMonths/{monthId} {
      allow get: if isInGroupOf(monthId);
    }

    match /sharingWeeks/{weekId} {
      allow get: if isInGroupOf(weekId);
    }

    match /sharingSummaries/{groupId} {
      allow get: if isLeader(groupId);
    }

    // ---- Follows and blocks ----

    match /follows/{followId} {
      function isValidFollow(follow) {
        return hasExactKeys(follow, ['followerId', 'followeeId', 'createdAt'])
          && isOwner(follow.followerId)
          && !isSuspended()
          && followId == follow.followerId + '_' + follow.followeeId
          && follow.followeeId != follow.followerId
          && follow.createdAt == request.time
          && exists(/databases/$(database)/documents/accessLists/$(follow.followeeId))
          && get(/databases/$(database)/documents/users/$(follow.followerId)).data.followingCount < 200
          && !isEitherBlocked(follow.followerId, follow.followeeId);
      }

      allow get: if isSignedIn() && request.auth.uid in followId.split('_');
      allow list: if isUser(resource.data.followerId) || isUser(resource.data.followeeId);
      allow create: if isValidFollow(request.resource.data);
      allow delete: if isOwner(followId.split('_')[0]);
    }

    match /blocks/{blockId} {
      function isValidBlock(block) {
        return hasExactKeys(block, ['blockerId', 'blockedId', 'createdAt'])
          && isOwner(block.blockerId)
          && blockId == block.blockerId + '_' + block.blockedId
          && block.blockedId != block.blockerId
          && block.createdAt == request.time;
      }

      allow get: if isUser(blockId.split('_')[0]);
      allow list: if isUser(resource.data.blockerId);
      allow create: if isValidBlock(request.resource.data);
      allow delete: if isOwner(blockId.split('_')[0]);
    }

    // ---- Posts ----

    function canReadPost(post) {
      return isUser(post.authorId)
        || (isSignedIn() && post.status == 'published' && post.targetGroupIds.hasAny(getGroupIds()));
    }

    match /posts/{postId} {
      function getPost() {
        return get(/databases/$(database)/documents/posts/$(postId)).data;
      }

      function getClientKeys() {
        return [
          'authorId', 'status', 'kind', 'passageRef', 'passageLocale', 'rhema', 'observation',
          'interpretation', 'application', 'category', 'body', 'photos', 'answeredAt', 'answerNote',
          'targetGroupIds', 'sourcePostId', 'createdAt', 'localDate', 'publishedAt', 'revision',
          'writeId', 'deviceId', 'updatedAt'
        ];
      }

      function hasValidPhotos(photos, parentPath) {
        return photos is list && photos.size() <= 5
          && (photos.size() < 1 || isPhoto(photos[0], parentPath))
          && (photos.size() < 2 || isPhoto(photos[1], parentPath))
          && (photos.size() < 3 || isPhoto(photos[2], parentPath))
          && (photos.size() < 4 || isPhoto(photos[3], parentPath))
          && (photos.size() < 5 || isPhoto(photos[4], parentPath));
      }

      function joinMeditationParts(post) {
        return post.rhema + post.observation + post.interpretation + post.application;
      }

      function isValidMeditation(post) {
        return hasValidPassage(post)
          && isText(post.rhema, 5000) && isText(post.observation, 5000)
          && isText(post.interpretation, 5000) && isText(post.application, 5000)
          && post.category == null && post.body == ''
          && (post.status == 'draft'
            || (post.passageRef != null && joinMeditationParts(post).trim().size() > 0));
      }

      function isValidLifePost(post) {
        return post.kind == 'life'
          && post.category in ['grace', 'thanks', 'prayer']
          && isText(post.body, 5000)
          && post.passageRef == null && post.passageLocale == null
          && joinMeditationParts(post) == ''
          && (post.status == 'draft' || post.body.trim().size() > 0 || post.photos.size() > 0);
      }

      function hasValidContent(post) {
        return (post.kind == 'meditation' ? isValidMeditation(post) : isValidLifePost(post))
          && hasValidPhotos(post.photos, 'posts/' + postId)
          && (post.answeredAt == null || (post.answeredAt is timestamp && post.category == 'prayer'))
          && isText(post.answerNote, 1000)
          && post.get('isArchived', false) is bool
          && isIdList(post.targetGroupIds, 20)
          && (post.sourcePostId == null || isText(post.sourcePostId, 200))
          && post.createdAt is timestamp
          && isLocalDate(post.localDate);
      }

      function isPrivate(post) {
        return post.targetGroupIds == ['personal_' + post.authorId];
      }

      function isValidPublication(post) {
        return post.status == 'published'
          && (!isSuspended() || isPrivate(post))
          && post.publishedAt == request.time
          && post.targetGroupIds.size() > 0
          && getGroupIds().hasAll(post.targetGroupIds)
          && (isPrivate(post) || !(('personal_' + post.authorId) in post.targetGroupIds));
      }

      // A draft's targets are not checked, since only its author can read it.
      function isValidNewPost(post) {
        return post.keys().removeAll(['isArchived']).toSet() == getClientKeys().toSet()
          && hasValidContent(post)
          && (post.status == 'draft' ? post.publishedAt == null : isValidPublication(post))
          && ((resource != null && post.status == 'draft') || hasAllowance());
      }

      // Targets only shrink, so a comment never reaches a group that its writer did not see.
      function isValidEdit(post) {
        return changesOnly([
            'passageRef', 'passageLocale', 'rhema', 'observation', 'interpretation', 'application',
            'category', 'body', 'photos', 'answeredAt', 'answerNote', 'isArchived', 'targetGroupIds',
            'revision', 'writeId', 'deviceId', 'updatedAt'
          ])
          && hasValidContent(post)
          && (isPrivate(post)
            || (post.targetGroupIds.size() > 0
              && !isSuspended()
              && resource.data.targetGroupIds.hasAll(post.targetGroupIds)
              && getGroupIds().hasAll(post.targetGroupIds)));
      }

      function isValidRevision(post) {
        return isNextRevision(post)
          && (post.status == 'deleted'
            ? isTombstone(post, 'authorId')
            : (resource == null || resource.data.status == 'draft'
              ? isValidNewPost(post)
              : isValidEdit(post)));
      }

      // Leaves `revision` as it is, so that it never conflicts with an edit from another phone.
      function isMadePrivate(post) {
        return changesOnly(['targetGroupIds', 'updatedAt'])
          && isPrivate(post)
          && post.updatedAt == request.time;
      }

      // A former member's post stays in the group, but is no way to write to it or to hear from it.
      function isAuthorInEveryTarget(post) {
        return get(/databases/$(database)/documents/accessLists/$(post.authorId))
          .data.groupIds.hasAll(post.targetGroupIds);
      }

      function canReact(post) {
        return hasAccount()
          && (!isSuspended() || isPrivate(post))
          && post.status == 'published'
          && post.targetGroupIds.hasAny(getGroupIds())
          && !hasBlocked(post.authorId, request.auth.uid);
      }

      function canComment(post) {
        return canReact(post) && isAuthorInEveryTarget(post);
      }

      function canAddPhoto(post) {
        return isUser(post.authorId)
          && (post.status == 'draft' || (post.status == 'published' && isAuthorInEveryTarget(post)))
          && (!isSuspended() || post.status == 'draft' || isPrivate(post));
      }

      allow get: if isSignedIn() && (resource == null || canReadPost(resource.data));
      allow list: if canReadPost(resource.data);
      allow create: if isId(postId)
        && isOwner(request.resource.data.authorId)
        && isValidRevision(request.resource.data);
      allow update: if isOwner(resource.data.authorId)
        && isUnchanged('authorId')
        && resource.data.status != 'deleted'
        && (isMadePrivate(request.resource.data) || isValidRevision(request.resource.data));

      match /photos/{photoId} {
        allow get: if canReadPost(getPost());
        allow create, update: if canAddPhoto(getPost()) && isPhotoUpload(request.resource.data);
        allow delete: if isOwner(getPost().authorId);
      }

      match /reactions/{reactionId} {
        function isValidReaction(reaction) {
          return hasExactKeys(reaction, ['userId', 'type', 'createdAt'])
            && isUser(reaction.userId)
            && reaction.type in ['amen', 'heart', 'praying']
            && reactionId == reaction.userId + '_' + reaction.type
            && reaction.createdAt == request.time;
        }

        allow get: if isUser(reactionId.split('_')[0]);
        allow create, update: if isValidReaction(request.resource.data) && canReact(getPost());
        allow delete: if isOwner(reactionId.split('_')[0]);
      }

      match /comments/{commentId} {
        function isTopLevelComment(parentCommentId) {
          return isId(parentCommentId)
            && get(/databases/$(database)/documents/posts/$(postId)/comments/$(parentCommentId))
              .data.parentCommentId == null;
        }

        function isValidNewComment(comment) {
          let keys = [
            'postId', 'authorId', 'parentCommentId', 'body', 'createdAt', 'editedAt', 'deletedAt'
          ];
          return (hasExactKeys(comment, keys)
              || (hasExactKeys(comment, keys.concat(['addresseeId']))
                && isId(comment.addresseeId)
                && comment.parentCommentId != null))
            && isId(commentId)
            && comment.postId == postId
            && isUser(comment.authorId)
            && isNonBlankText(comment.body, 1000)
            && comment.createdAt == request.time
            && comment.editedAt == null
            && comment.deletedAt == null
            && (comment.parentCommentId == null || isTopLevelComment(comment.parentCommentId));
        }

        function isCommentEdit(comment) {
          return changesOnly(['body', 'editedAt'])
            && isNonBlankText(comment.body, 1000)
            && comment.editedAt == request.time;
        }

        function isCommentDeletion(comment) {
          return changesOnly(['body', 'deletedAt'])
            && comment.body == ''
            && comment.deletedAt == request.time;
        }

        allow read: if canReadPost(getPost());
        allow create: if isValidNewComment(request.resource.data)
          && canComment(getPost())
          && hasAllowance();
        allow update: if isOwner(resource.data.authorId)
          && resource.data.deletedAt == null
          && (isCommentDeletion(request.resource.data)
            || (isCommentEdit(request.resource.data) && canComment(getPost())));
      }
    }

    match /{parentPath=**}/comments/{commentId} {
      allow read: if isUser(resource.data.authorId);
    }

    match /readStates/{userId} {
      function isKeyList(value) {
        return isListOf(value, 300, '[\\w-]{1,220}');
      }

      allow get: if isUser(userId);
      allow create, update: if isOwner(userId)
        && hasExactKeys(request.resource.data, ['readKeys', 'prayedKeys'])
        && isKeyList(request.resource.data.readKeys)
        && isKeyList(request.resource.data.prayedKeys);
    }

    // ---- Sermon notes and activity ----

    match /sermonNotes/{noteId} {
      function isValidNote(note) {
        return note.keys().removeAll(['copiedAt']).toSet() == [
            'ownerId', 'status', 'serviceDate', 'serviceType', 'title', 'preacher', 'passageRef',
            'passageLocale', 'body', 'localDates', 'createdAt', 'revision', 'writeId', 'deviceId',
            'updatedAt'
          ].toSet()
          && note.get('copiedAt', request.time) is timestamp
          && note.status == 'active'
          && isLocalDate(note.serviceDate)
          && note.serviceType in [
            'sundayMorning', 'sundayAfternoon', 'wednesday', 'fridayPrayer', 'dawn', 'other'
          ]
          && isText(note.title, 100)
          && isText(note.preacher, 40)
          && hasValidPassage(note)
          && isText(note.body, 50000)
          && isListOf(note.localDates, 366, getDatePattern())
          && note.createdAt is timestamp;
      }

      function isValidNoteRevision(note) {
        return isOwner(note.ownerId)
          && isNextRevision(note)
          && (isTombstone(note, 'ownerId') || isValidNote(note));
      }

      allow get: if isSignedIn() && (resource == null || isUser(resource.data.ownerId));
      allow list: if isUser(resource.data.ownerId);
      allow create: if isId(noteId)
        && isValidNoteRevision(request.resource.data)
        && (request.resource.data.status == 'deleted' || hasAllowance());
      allow update: if isUser(resource.data.ownerId)
        && resource.data.status != 'deleted'
        && isValidNoteRevision(request.resource.data);
    }

    match /attendance/{attendanceId} {
      allow get: if isUser(attendanceId.split('_')[0]);
      allow list: if isUser(resource.data.userId);
    }

    match /activitySummaries/{userId} {
      allow get: if isUser(userId);
    }

    // ---- Conversations ----

    match /conversations/{conversationId} {
      function getConversation() {
        return get(/databases/$(database)/documents/conversations/$(conversationId)).data;
      }

      function isParticipant(conversation) {
        return isSignedIn() && request.auth.uid in conversation.memberIds;
      }

      function canSend(conversation) {
        return hasAccount()
          && hasAllowance()
          && !isSuspended()
          && isParticipant(conversation)
          && (conversation.kind == 'group'
            || (conversation.memberIds.size() == 2
              && !isEitherBlocked(conversation.memberIds[0], conversation.memberIds[1])));
      }

      allow read: if isParticipant(resource.data);

      match /messages/{clientId} {
        function isValidNewMessage(message) {
          return message.keys().hasOnly(['senderId', 'body', 'photo', 'replyToId', 'sentAt', 'erasedAt'])
            && (message.get('replyToId', null) == null || isId(message.replyToId))
            && isId(clientId)
            && isUser(message.senderId)
            && (message.photo == null
              ? isNonBlankText(message.body, 2000)
              : isText(message.body, 2000)
                && isPhoto(message.photo, 'conversations/' + conversationId))
            && message.sentAt == request.time
            && message.erasedAt == null;
        }

        function isErasure(message) {
          return changesOnly(['body', 'photo', 'erasedAt'])
            && message.body == ''
            && message.photo == null
            && message.erasedAt == request.time;
        }

        allow read: if isParticipant(getConversation());
        allow create: if isValidNewMessage(request.resource.data) && canSend(getConversation());
        allow update: if isOwner(resource.data.senderId)
          && isParticipant(getConversation())
          && isErasure(request.resource.data);
      }

      match /photos/{photoId} {
        allow get: if isParticipant(getConversation());
        allow create: if isPhotoUpload(request.resource.data) && canSend(getConversation());
        allow update: if isUser(resource.data.ownerId)
          && isPhotoUpload(request.resource.data)
          && canSend(getConversation());
        // A missing photo can be deleted, so that a retry succeeds.
        allow delete: if resource == null ? hasAccount() : isOwner(resource.data.ownerId);
      }
    }

    match /readMarks/{readMarkId} {
      function isValidReadMark(readMark) {
        return hasExactKeys(readMark, ['conversationId', 'userId', 'lastReadAt'])
          && isOwner(readMark.userId)
          && readMarkId == readMark.conversationId + '_' + readMark.userId
          && readMark.lastReadAt is timestamp;
      }

      allow get: if isIdSuffixUser(readMarkId);
      allow list: if isUser(resource.data.userId);
      allow create, update: if isValidReadMark(request.resource.data);
    }

    // ---- Notifications, scripture and reports ----

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.recipientId);
      allow update: if isOwner(resource.data.recipientId)
        && changesOnly(['readAt'])
        && request.resource.data.readAt == request.time;
    }

    // An app reads its minimum version before sign-in too.
    match /appConfig/release {
      allow get: if true;
    }

    match /dailyPassages/{dailyPassageId} {
      allow read: if isSignedIn();
    }

    match /scriptureChapters/{chapterId} {
      allow get: if isSignedIn();
    }

    match /scriptureBooks/{bookDocumentId} {
      allow get: if isSignedIn();
    }

    match /scriptureManifests/{locale} {
      allow read: if isSignedIn();
    }

    match /highlights/{highlightId} {
      function isValidHighlight(highlight) {
        return hasExactKeys(highlight, [
            'ownerId', 'status', 'bookId', 'chapter', 'verse', 'passageLocale', 'color', 'createdAt',
            'revision', 'writeId', 'deviceId', 'updatedAt'
          ])
          && highlight.status == 'active'
          && highlight.bookId in [
            'Gen', 'Exod', 'Lev', 'Num', 'Deut', 'Josh', 'Judg', 'Ruth', '1Sam', '2Sam',
            '1Kgs', '2Kgs', '1Chr', '2Chr', 'Ezra', 'Neh', 'Esth', 'Job', 'Ps', 'Prov',
            'Eccl', 'Song', 'Isa', 'Jer', 'Lam', 'Ezek', 'Dan', 'Hos', 'Joel', 'Amos',
            'Obad', 'Jonah', 'Mic', 'Nah', 'Hab', 'Zeph', 'Hag', 'Zech', 'Mal', 'Matt',
            'Mark', 'Luke', 'John', 'Acts', 'Rom', '1Cor', '2Cor', 'Gal', 'Eph', 'Phil',
            'Col', '1Thess', '2Thess', '1Tim', '2Tim', 'Titus', 'Phlm', 'Heb', 'Jas', '1Pet',
            '2Pet', '1John', '2John', '3John', 'Jude', 'Rev'
          ]
          && highlight.chapter is int && highlight.chapter >= 1 && highlight.chapter <= 150
          && highlight.verse is int && highlight.verse >= 1 && highlight.verse <= 176
          && highlight.passageLocale in ['en', 'ko']
          && highlight.color in ['yellow', 'green', 'purple', 'red']
          && highlight.createdAt is timestamp;
      }

      allow get: if isSignedIn() && (resource == null || isUser(resource.data.ownerId));
      allow list: if isUser(resource.data.ownerId);
      allow create: if isId(highlightId)
        && isOwner(request.resource.data.ownerId)
        && hasAllowance()
        && isNextRevision(request.resource.data)
        && (isTombstone(request.resource.data, 'ownerId') || isValidHighlight(request.resource.data));
      allow update: if isOwner(resource.data.ownerId)
        && isUnchanged('ownerId')
        && resource.data.status != 'deleted'
        && isNextRevision(request.resource.data)
        && isTombstone(request.resource.data, 'ownerId');
    }

    match /reports/{reportId} {
      allow read: if isLeader(resource.data.groupId)
        && resource.data.target.userId != request.auth.uid;
    }
  }
}
