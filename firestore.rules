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

    function isActive() {
      return request.auth != null && getCaller().status == 'active';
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
