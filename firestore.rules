rules_version = '2';

// Whatever no rule allows is denied. Cloud Functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function hasReviewerClaim() {
      return request.auth.token.get('role', null) == 'reviewer';
    }

    function isOwner(workerId) {
      return request.auth != null && request.auth.uid == workerId && !hasReviewerClaim();
    }

    // An ID token keeps its role claim for up to an hour after the role is revoked.
    function isReviewer() {
      return request.auth != null
        && hasReviewerClaim()
        && !exists(/databases/$(database)/documents/revokedReviewers/$(request.auth.uid));
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    function isNumberWithin(value, limit) {
      return value is number && value >= -limit && value <= limit;
    }

    match /workers/{workerId} {
      function isSkillList(skills) {
        return skills is list
          && skills.size() > 0
          && skills.size() == skills.toSet().size()
          && skills.hasOnly(['delivery', 'pickup_drop', 'buy_deliver', 'queue', 'photo']);
      }

      function isCurrentLocation(location) {
        return location is map
          && location.keys().hasOnly(['lat', 'lng', 'at'])
          && isNumberWithin(location.lat, 90)
          && isNumberWithin(location.lng, 180)
          && location.at == request.time;
      }

      function canEditIdentity(before) {
        return before.status in ['draft', 'rejected'] && before.deletionRequestedAt == null;
      }

      function canGoOnline(before, after) {
        return before.status == 'approved'
          && before.deletionRequestedAt == null
          && isCurrentLocation(after.lastLocation);
      }

      function isValidUpdate(before, after) {
        let changed = after.diff(before).affectedKeys();
        return changed.hasOnly(['name', 'dob', 'city', 'skills', 'vehicle', 'language',
            'pushToken', 'lastLocation', 'online'])
          && (!('name' in changed) || (canEditIdentity(before) && isText(after.name, 100)))
          && (!('dob' in changed) || (canEditIdentity(before)
            && after.dob is string && after.dob.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')))
          && (!('city' in changed)
            || after.city in ['delhi_ncr', 'mumbai', 'bengaluru', 'hyderabad', 'pune', 'jaipur'])
          && (!('skills' in changed) || isSkillList(after.skills))
          && (!('vehicle' in changed) || after.vehicle in ['none', 'bicycle', 'two_wheeler'])
          && (!('language' in changed) || after.language in ['en', 'hi', 'hinglish'])
          && (!('pushToken' in changed) || after.pushToken == null || isText(after.pushToken, 4096))
          && (!('lastLocation' in changed) || isCurrentLocation(after.lastLocation))
          && (!('online' in changed) || after.online == false
            || (after.online == true && canGoOnline(before, after)));
      }

      allow read: if isOwner(workerId) || isReviewer();
      allow update: if isOwner(workerId) && isValidUpdate(resource.data, request.resource.data);

      match /offers/{taskId} {
        allow read: if isOwner(workerId);
      }
    }

    match /{path=**}/offers/{taskId} {
      allow read: if isReviewer();
    }

    match /tasks/{taskId} {
      allow read: if isReviewer() || isOwner(resource.data.assignedWorkerId);
    }

    match /skips/{skipId} {
      allow read: if isOwner(resource.data.workerId);
    }

    match /idChecks/{workerId} {
      allow read: if isReviewer();
    }

    match /verifications/{workerId} {
      allow read: if isOwner(workerId) || isReviewer();
    }

    match /wallets/{workerId} {
      allow read: if isOwner(workerId) || isReviewer();
    }

    match /payoutMethods/{methodId} {
      allow read: if isReviewer() || isOwner(resource.data.workerId);
    }

    match /proofs/{taskId} {
      allow read: if isReviewer() || isOwner(resource.data.workerId);
    }

    match /ledgerEntries/{entryId} {
      allow read: if isReviewer() || isOwner(resource.data.workerId);
    }

    match /withdrawals/{withdrawalId} {
      allow read: if isReviewer() || isOwner(resource.data.workerId);
    }

    match /supportTickets/{ticketId} {
      function isNewTicket(ticket) {
        return ticket.keys().hasOnly(['id', 'workerId', 'taskId', 'topic', 'message', 'status',
            'reply', 'createdAt'])
          && ticket.id == ticketId
          && isDocumentId(ticketId)
          && (ticket.taskId == null || isDocumentId(ticket.taskId))
          && ticket.topic == 'worker_message'
          && isText(ticket.message, 2000)
          && ticket.status == 'open'
          && ticket.reply == null
          && ticket.createdAt == request.time;
      }

      // The format that the callables accept: staff could not close a ticket with any other ID.
      function isDocumentId(value) {
        return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}');
      }

      allow read: if isReviewer() || isOwner(resource.data.workerId);
      // A deleted worker's ID token stays valid for up to an hour.
      allow create: if isOwner(request.resource.data.workerId)
        && isNewTicket(request.resource.data)
        && exists(/databases/$(database)/documents/workers/$(request.auth.uid));
    }
  }
}
