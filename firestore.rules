rules_version = '2';

// Clients only read, except for a member's own chat messages. Every other write is a callable.
// A collection without a match block is closed to all clients.
service cloud.firestore {
  match /databases/{database}/documents {
    // Status, role and VIP expiry come from the member document, because custom claims lag.
    function getCaller() {
      return get(/databases/$(database)/documents/members/$(request.auth.uid)).data;
    }

    function isCaller(memberId) {
      return request.auth != null && request.auth.uid == memberId;
    }

    // An ID token outlives a password change by up to an hour. The minute lets the changing device sign in again.
    function isSessionCurrent() {
      let validSince = getCaller().get('sessionsValidSince', null);
      return validSince == null
        || request.auth.token.auth_time * 1000 >= validSince.toMillis()
        || request.time < validSince + duration.value(1, 'm');
    }

    function isActive() {
      return request.auth != null && getCaller().status == 'active' && isSessionCurrent();
    }

    function isAdmin() {
      return isActive() && getCaller().role == 'admin';
    }

    function isActiveOwner(memberId) {
      return isCaller(memberId) && isActive();
    }

    function isTierAllowed() {
      return resource.data.vipOnly == false
        || (getCaller().get('vipExpiresAt', null) != null && getCaller().vipExpiresAt > request.time);
    }

    match /members/{memberId} {
      allow get: if isCaller(memberId);
      allow read: if isAdmin();
    }

    match /profiles/{memberId} {
      allow read: if isActive();
    }

    match /events/{eventId} {
      allow read: if isAdmin() || (isActive() && resource.data.status == 'published' && isTierAllowed());
      allow get: if isActive()
        && exists(/databases/$(database)/documents/events/$(eventId)/holders/$(request.auth.uid));
    }

    match /tickets/{ticketId} {
      allow read: if isAdmin() || isActiveOwner(resource.data.memberId);
    }

    match /orders/{orderId} {
      allow read: if isAdmin() || isActiveOwner(resource.data.memberId);
    }

    match /waitlistEntries/{entryId} {
      allow read: if isAdmin() || isActiveOwner(resource.data.memberId);
    }

    match /raffleEntries/{entryId} {
      allow read: if isAdmin() || isActiveOwner(resource.data.memberId);
    }

    match /subscriptions/{subscriptionId} {
      allow read: if isAdmin() || isActiveOwner(resource.data.memberId);
    }

    match /raffles/{raffleId} {
      allow read: if isAdmin() || (isActive() && isTierAllowed());
    }

    match /jobs/{jobId} {
      allow read: if isAdmin()
        || isActiveOwner(resource.data.posterId)
        || (isActive() && resource.data.status == 'open');
    }

    match /businesses/{businessId} {
      allow read: if isAdmin()
        || isActiveOwner(resource.data.ownerId)
        || (isActive() && resource.data.status == 'listed');
    }

    match /conversations/{conversationId} {
      function getConversation() {
        return get(/databases/$(database)/documents/conversations/$(conversationId)).data;
      }

      function hasBlocked(memberId, blockedMemberId) {
        return exists(/databases/$(database)/documents/blocks/$(memberId + '_' + blockedMemberId));
      }

      function acceptsMessages(conversation) {
        let ids = conversation.participantIds;
        return request.auth.uid in ids
          && ids.size() >= 2
          && (conversation.kind == 'group' || !(hasBlocked(ids[0], ids[1]) || hasBlocked(ids[1], ids[0])));
      }

      // The same form as idSchema in domain/fields.ts.
      function isId(value) {
        return value is string && value.matches('[A-Za-z0-9_-]{1,128}') && !value.matches('__.*');
      }

      function isOwnUpload(mediaId) {
        let media = get(/databases/$(database)/documents/media/$(mediaId)).data;
        return isCaller(media.ownerId) && media.purpose == 'chat' && media.conversationId == conversationId;
      }

      function isOwnImage(imageUrl) {
        return imageUrl.matches('media://[A-Za-z0-9_-]{1,128}') && isOwnUpload(imageUrl.split('://')[1]);
      }

      function isValidMessage(message) {
        let requiredKeys = ['conversationId', 'senderId', 'body', 'clientMessageId', 'createdAt'];
        let imageUrl = message.get('imageUrl', null);
        return message.keys().hasAll(requiredKeys)
          && message.keys().hasOnly(requiredKeys.concat(['imageUrl']))
          && message.conversationId == conversationId
          && isCaller(message.senderId)
          && isId(message.clientMessageId)
          && message.createdAt == request.time
          && message.body is string
          && message.body.size() <= 2000
          && (imageUrl == null ? message.body.trim() != '' : isOwnImage(imageUrl));
      }

      // Admins have no access: a report carries its own copy of a message.
      allow read: if isActive() && request.auth.uid in resource.data.participantIds;

      match /messages/{messageId} {
        allow read: if isActive() && request.auth.uid in getConversation().participantIds;
        allow create: if isActive()
          && isId(messageId)
          && isValidMessage(request.resource.data)
          && acceptsMessages(getConversation());
      }
    }

    // The wildcard admits a collection group query. Other participants must not see her mute or read state.
    match /{conversationPath=**}/participants/{memberId} {
      allow read: if isActiveOwner(resource.data.memberId);
    }

    match /notifications/{notificationId} {
      allow read: if isActiveOwner(resource.data.memberId);
    }

    match /blocks/{blockId} {
      allow read: if isActiveOwner(resource.data.memberId);
    }

    match /referrals/{referralId} {
      allow read: if isAdmin();
    }

    match /reports/{reportId} {
      allow read: if isAdmin();
    }

    match /scans/{scanId} {
      allow read: if isAdmin();
    }

    match /auditLog/{entryId} {
      allow read: if isAdmin();
    }
  }
}
