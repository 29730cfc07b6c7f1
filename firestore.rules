rules_version = '2';

// The app reaches data through the API. A client may also read and write its own user document
// and follows. Every other document, and every field not listed here, belongs to the server.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // Covers fields that are added, changed or removed.
    function affectsOnly(fields) {
      return request.resource.data.diff(resource == null ? {} : resource.data).affectedKeys().hasOnly(fields);
    }

    function isWallTime(value) {
      return value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    function isValidUser(user) {
      let quietStart = user.get('quietStart', '22:00');
      let quietEnd = user.get('quietEnd', '07:00');
      return affectsOnly(['quietOn', 'quietStart', 'quietEnd', 'timeZone'])
        && user.get('quietOn', false) is bool
        && isWallTime(quietStart) && isWallTime(quietEnd) && quietStart != quietEnd
        && user.get('timeZone', 'UTC').matches('[A-Za-z0-9_+/-]{1,64}');
    }

    function isValidFollow(follow, teamId) {
      let sortOrder = follow.get('sortOrder', 0);
      let label = follow.get('label', null);
      return affectsOnly(['teamId', 'sortOrder', 'alertScore', 'alertChange', 'alertSchedule',
                          'alertReminder', 'reminderMinutes', 'label', 'color'])
        && follow.teamId == teamId && teamId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,119}')
        && sortOrder is int && sortOrder >= 0 && sortOrder <= 1000000
        && follow.get('alertScore', false) is bool
        && follow.get('alertChange', false) is bool
        && follow.get('alertSchedule', false) is bool
        && follow.get('alertReminder', false) is bool
        && follow.get('reminderMinutes', 120) in [30, 60, 120, 180]
        && (label == null || (label is string && label.size() <= 20))
        && follow.get('color', null) in [null, 'cyan', 'green', 'yellow', 'orange', 'red', 'pink', 'violet', 'blue'];
    }

    match /users/{userId} {
      allow get: if isOwner(userId);
      // No delete: it would remove the server's fields. Accounts are deleted through the API.
      allow create, update: if isOwner(userId) && isValidUser(request.resource.data);

      match /follows/{teamId} {
        allow read, delete: if isOwner(userId);
        allow create, update: if isOwner(userId) && isValidFollow(request.resource.data, teamId);
      }
    }
  }
}
