rules_version = '2';

// Each document has one writer. What no rule allows is denied, which leaves it to the server alone.
// The sizes and choices below repeat those of contracts/; test/server/rules holds the two together.
service cloud.firestore {
  match /databases/{database}/documents {

    // Who is asking

    // An ID token outlives its revocation by up to an hour. The device's document does not.
    function isBound() {
      return request.auth != null && exists(
        /databases/$(database)/documents/accounts/$(request.auth.uid)/devices/$(request.auth.token.deviceId));
    }

    function isOwner(uid) {
      return request.auth.uid == uid && isBound();
    }

    function worksAt(tenantId) {
      return request.auth.token.tenantId == tenantId && isBound();
    }

    function isAmong(memberIds) {
      return request.auth.uid in memberIds && isBound();
    }

    // What is being written

    function next() {
      return request.resource.data;
    }

    function stored() {
      return resource == null ? {} : resource.data;
    }

    function hasExactly(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function isText(value, longest) {
      return value is string && value.size() > 0 && value.size() <= longest;
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_.-]{0,99}');
    }

    function isWhole(value) {
      return value is int && value >= 0 && value <= 9007199254740991;
    }

    // The company

    match /tenants/{tenantId} {
      allow get: if worksAt(tenantId);

      match /directory/{uid} {
        allow read: if worksAt(tenantId);
      }

      match /presence/{uid} {
        allow read: if worksAt(tenantId);
      }
    }

    match /conferences/{id} {
      allow read: if isAmong(resource.data.memberIds);
    }

    // One person

    match /presence/{uid} {
      function isKeptOrNow(field) {
        return next().get(field, null) in [stored().get(field, null), request.time];
      }

      // A device sets and clears only its own mark.
      function hasOwnCallMark() {
        let device = request.auth.token.deviceId;
        let marks = next().get('onCall', {});
        let changed = marks.diff(stored().get('onCall', {})).affectedKeys();
        return changed.size() == 0
          || (changed.hasOnly([device]) && marks.get(device, request.time) == request.time);
      }

      allow get: if isOwner(uid);
      allow create, update: if isOwner(uid)
        && next().keys().hasOnly(['tenantId', 'state', 'updatedAt', 'heartbeatAt', 'onCall'])
        && next().tenantId == request.auth.token.tenantId
        && next().get('state', 'available') in ['available', 'busy', 'away', 'dnd']
        && isKeptOrNow('updatedAt')
        && isKeptOrNow('heartbeatAt')
        && hasOwnCallMark();
    }

    match /accounts/{uid} {
      function isOwnRecord(id) {
        return isOwner(uid) && isId(id) && next().id == id && next().ownerId == uid
          && next().syncedAt == request.time;
      }

      allow get: if isOwner(uid);

      match /devices/{id} {
        // Also once it is gone: that is how a revoked phone learns to wipe itself.
        allow get: if request.auth.uid == uid && request.auth.token.deviceId == id;
        allow read: if isOwner(uid);
      }

      match /notices/{id} {
        allow read: if isOwner(uid);
      }

      match /settings/app {
        function isSettings(data) {
          return data.keys().hasOnly(['notifyMessages', 'notifyMissedCalls', 'notifyConferences',
              'noticesSeenAt', 'missedCallsSeenAt', 'callNoticesLoggedAt', 'syncedAt'])
            && data.get('notifyMessages', true) is bool
            && data.get('notifyMissedCalls', true) is bool
            && data.get('notifyConferences', true) is bool
            && isWhole(data.get('noticesSeenAt', 0))
            && isWhole(data.get('missedCallsSeenAt', 0))
            && isWhole(data.get('callNoticesLoggedAt', 0))
            && data.syncedAt == request.time;
        }

        allow get: if isOwner(uid);
        allow create, update: if isOwner(uid) && isSettings(next());
      }

      match /clients/{id} {
        function isPhoneAt(phones, index) {
          return phones.size() <= index
            || (hasExactly(phones[index], ['label', 'number'])
              && isText(phones[index].label, 40)
              && phones[index].number.matches('[+][1-9][0-9]{1,14}'));
        }

        function isPhoneList(phones) {
          return phones is list && phones.size() >= 1 && phones.size() <= 5
            && isPhoneAt(phones, 0) && isPhoneAt(phones, 1) && isPhoneAt(phones, 2)
            && isPhoneAt(phones, 3) && isPhoneAt(phones, 4);
        }

        function isClient(data) {
          return hasExactly(data, ['id', 'ownerId', 'name', 'company', 'phones', 'email', 'note',
              'createdAt', 'updatedAt', 'syncedAt'])
            && isText(data.name, 120)
            && (data.company == null || isText(data.company, 120))
            && isPhoneList(data.phones)
            && (data.email == null || isText(data.email, 254))
            && (data.note == null || isText(data.note, 2000))
            && isWhole(data.createdAt)
            && isWhole(data.updatedAt);
        }

        allow read, delete: if isOwner(uid);
        allow create, update: if isOwnRecord(id) && isClient(next());
      }

      match /calls/{id} {
        function isQuality(quality) {
          return hasExactly(quality, ['lossPercent', 'jitterMs', 'roundTripMs'])
            && quality.lossPercent is number && quality.jitterMs is number && quality.roundTripMs is number;
        }

        function isCall(data) {
          return hasExactly(data, ['id', 'ownerId', 'direction', 'peerNumber', 'peerName', 'state', 'startedAt',
              'answeredAt', 'endedAt', 'durationSec', 'reason', 'quality', 'syncedAt'])
            && data.direction in ['in', 'out']
            && (data.peerNumber == '' || isText(data.peerNumber, 128))
            && (data.peerName == null || isText(data.peerName, 120))
            && data.state in ['ringing', 'connecting', 'active', 'held', 'ended', 'missed', 'declined', 'failed']
            && isWhole(data.startedAt)
            && (data.answeredAt == null || isWhole(data.answeredAt))
            && (data.endedAt == null || isWhole(data.endedAt))
            && isWhole(data.durationSec)
            && (data.reason == null || data.reason.matches('[a-z_]{1,40}'))
            && (data.quality == null || isQuality(data.quality));
        }

        allow read, delete: if isOwner(uid);
        allow create, update: if isOwnRecord(id) && isCall(next());
      }

      match /tombstones/{id} {
        allow read: if isOwner(uid);
        allow create, update: if isOwner(uid) && isId(id)
          && hasExactly(next(), ['collection', 'syncedAt', 'expiresAt'])
          && next().collection in ['clients', 'calls']
          && next().syncedAt == request.time
          && next().expiresAt is timestamp;
      }
    }

    // Two people. The id names both, so these rules hold before the conversation's document exists.

    match /conversations/{conversationId} {
      function isMember() {
        return isAmong(conversationId.split('_'));
      }

      function namesThePair() {
        let members = conversationId.split('_');
        return members.size() == 2 && members[0] < members[1] && members.join('_') == conversationId
          && next().memberIds == members;
      }

      // The other member's row in the writer's own company.
      function peerRow() {
        let peer = conversationId.split('_').removeAll([request.auth.uid])[0];
        return /databases/$(database)/documents/tenants/$(request.auth.token.tenantId)/directory/$(peer);
      }

      allow get: if isMember();
      allow list: if isAmong(resource.data.memberIds);

      match /messages/{id} {
        function isMessage(data) {
          return hasExactly(data, ['id', 'conversationId', 'senderId', 'body', 'createdAt', 'status',
              'memberIds', 'sentAt'])
            && isId(id) && data.id == id
            && data.conversationId == conversationId
            && data.senderId == request.auth.uid
            && isText(data.body, 2000)
            && isWhole(data.createdAt)
            && data.status == 'pending'
            && data.sentAt == request.time;
        }

        allow read: if isMember();
        allow create: if isMember() && namesThePair() && isMessage(next()) && get(peerRow()).data.active;
      }

      match /receipts/{uid} {
        function isReceipt(data) {
          return hasExactly(data, ['deliveredUpTo', 'readUpTo', 'memberIds', 'syncedAt'])
            && data.syncedAt == request.time
            && data.deliveredUpTo is int && data.deliveredUpTo >= stored().get('deliveredUpTo', 0)
            && data.readUpTo is int && data.readUpTo >= stored().get('readUpTo', 0)
            && data.readUpTo <= data.deliveredUpTo
            && data.deliveredUpTo <= request.time.toMillis();
        }

        allow read: if isMember();
        allow create, update: if request.auth.uid == uid && isMember() && namesThePair() && isReceipt(next())
          && exists(peerRow());
      }
    }

    // A phone follows all of its conversations with one query for each of these.

    match /{anywhere=**}/messages/{id} {
      allow list: if isAmong(resource.data.memberIds);
    }

    match /{anywhere=**}/receipts/{uid} {
      allow list: if isAmong(resource.data.memberIds);
    }
  }
}
