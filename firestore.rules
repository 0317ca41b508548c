rules_version = '2';

// Everything is denied unless it is allowed here. docs/data.md has the same rules as a table.
// The limits are those in domain/, and test/rules checks each at its edge.
service cloud.firestore {
  match /databases/{database}/documents {

    // Authorization

    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(uid) {
      return isSignedIn() && request.auth.uid == uid;
    }

    function getProfile(uid) {
      return get(/databases/$(database)/documents/profiles/$(uid)).data;
    }

    function getVehicle(id) {
      return get(/databases/$(database)/documents/vehicles/$(id)).data;
    }

    function isSessionValid() {
      let revocation = /databases/$(database)/documents/profiles/$(request.auth.uid)/private/revocation;
      return !exists(revocation)
        || request.auth.token.auth_time * 1000 >= get(revocation).data.revoked_at.toMillis();
    }

    // A token outlives a suspension, a revocation or a role by up to an hour, so each is checked live.
    function canWriteAs(uid) {
      return isUser(uid) && !getProfile(uid).suspended && isSessionValid();
    }

    function isModerator() {
      return isSignedIn() && request.auth.token.get('moderator', false) == true
        && getProfile(request.auth.uid).is_moderator && !getProfile(request.auth.uid).suspended;
    }

    // The server stores a block under both users, so one lookup checks both directions.
    function hasBlockWith(uid) {
      return exists(/databases/$(database)/documents/profiles/$(request.auth.uid)/blocks/$(uid));
    }

    function isGarageVisible(profile) {
      return profile.garage_public && !profile.suspended;
    }

    function canReadVehicle(vehicle) {
      return isSignedIn() && (isUser(vehicle.owner_id) || isGarageVisible(getProfile(vehicle.owner_id)));
    }

    function isActive(vehicle) {
      return !('deleting' in vehicle);
    }

    function canEditVehicle(vehicle) {
      return canWriteAs(vehicle.owner_id) && isActive(vehicle);
    }

    function canInteractWith(vehicle) {
      return isActive(vehicle) && isGarageVisible(getProfile(vehicle.owner_id)) && !hasBlockWith(vehicle.owner_id);
    }

    // Validation

    function getNewData() {
      return request.resource.data;
    }

    function getChangedKeys() {
      return getNewData().diff(resource.data).affectedKeys();
    }

    function hasExactKeys(keys) {
      return getNewData().keys().toSet() == keys.toSet();
    }

    // A retried create arrives as an update that stamps the time again.
    function isValidTimestamp(key) {
      return getNewData()[key] == request.time || (resource != null && getNewData()[key] == resource.data[key]);
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9-]{1,64}');
    }

    function isText(value, max) {
      return value is string && value.size() <= max && value.trim() != '';
    }

    function isTextOrNull(value, max) {
      return value == null || isText(value, max);
    }

    function isCountOrNull(value, max) {
      return value == null || (value is int && value >= 0 && value <= max);
    }

    function getDayPattern() {
      return '(19|20)[0-9]{2}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])';
    }

    function isDayOrNull(value) {
      return value == null || value.matches(getDayPattern());
    }

    // Rules have no loops, so a list is checked as its joined text.
    function isListOf(values, pattern, max) {
      return values is list && values.size() <= max
        && (values == [] || (values.join(' ').split(' ') == values
          && (values.join(' ') + ' ').matches('(' + pattern + ' )+')));
    }

    // Matches the URL of a photo in `directory` under the caller's uid.
    function getPhotoPattern(directory) {
      return 'https?://[^ ]{1,200}/' + request.auth.uid + '/' + directory + '/[A-Za-z0-9-]{1,64}';
    }

    function isPhotoOrNull(value, directory) {
      return value == null || value.matches(getPhotoPattern(directory));
    }

    // Accounts

    match /handles/{handle} {
      allow get: if isSignedIn();
    }

    match /profiles/{uid} {
      allow read: if isSignedIn();
      allow update: if canWriteAs(uid) && getChangedKeys().hasOnly(['bio', 'avatar_url'])
        && isTextOrNull(getNewData().bio, 160) && isPhotoOrNull(getNewData().avatar_url, 'avatar');

      match /private/{name} {
        allow read: if isUser(uid);
        allow create, update: if name == 'settings' && canWriteAs(uid)
          && hasExactKeys(['push_token']) && isTextOrNull(getNewData().push_token, 4096);
      }

      match /totals/{vehicleId} {
        allow read: if isUser(uid);
      }

      match /blocks/{otherId} {
        allow read: if isUser(uid);
      }
    }

    // Vehicles and their logs

    match /vehicles/{vehicleId} {
      function getFormFields() {
        return ['year', 'make', 'model', 'trim', 'nickname', 'description', 'photo_urls',
          'odometer_unit', 'previously_owned', 'created_at', 'updated_at'];
      }

      // A new year starts up to 14 hours ahead of UTC.
      function isVehicle(v) {
        return v.year is int && v.year >= 1900 && v.year <= (request.time + duration.value(14, 'h')).year() + 1
          && isText(v.make, 40) && isText(v.model, 60) && isTextOrNull(v.trim, 60)
          && isTextOrNull(v.nickname, 40) && isTextOrNull(v.description, 2000)
          && isListOf(v.photo_urls, getPhotoPattern('vehicle/' + vehicleId), 10)
          && v.odometer_unit in ['mi', 'km'] && v.previously_owned is bool
          && isValidTimestamp('created_at') && v.updated_at == request.time;
      }

      allow get: if isSignedIn() && (resource == null || canReadVehicle(resource.data));
      // A list across owners cannot look up each profile, so it relies on the copy that the server keeps.
      allow list: if isSignedIn() && (resource.data.is_public == true || isUser(resource.data.owner_id));
      allow create: if canWriteAs(getNewData().owner_id) && isId(vehicleId) && getNewData().id == vehicleId
        && hasExactKeys(getFormFields().concat(['id', 'owner_id', 'is_public'])) && isVehicle(getNewData())
        && getNewData().is_public == getProfile(request.auth.uid).garage_public;
      allow update: if canEditVehicle(resource.data) && getChangedKeys().hasOnly(getFormFields()) && isVehicle(getNewData());

      match /installedParts/{recordId} {
        function getCategories() {
          return ['engine', 'intake', 'exhaust', 'suspension', 'wheels', 'tires', 'brakes',
            'exterior', 'interior', 'electronics', 'other'];
        }

        function getPartFields() {
          return ['brand', 'name', 'part_number', 'category', 'status', 'reject_reason'];
        }

        function isOneOff(r) {
          return r.part_id == null && r.reject_reason == null
            && isText(r.name, 240) && isTextOrNull(r.brand, 80) && isTextOrNull(r.part_number, 80);
        }

        function matchesCatalogPart(r) {
          let part = get(/databases/$(database)/documents/parts/$(r.part_id)).data;
          return (part.status == 'verified' || isUser(part.submitted_by))
            && r.diff(part).unchangedKeys().hasAll(getPartFields());
        }

        function isPartUnchanged() {
          return resource != null && !getChangedKeys().hasAny(getPartFields().concat(['part_id']));
        }

        function hasValidHistory(r) {
          return r.state in ['planned', 'ordered', 'installed', 'removed']
            && isDayOrNull(r.installed_on) && isDayOrNull(r.removed_on)
            && (r.installed_on == null || r.state in ['installed', 'removed'])
            && (r.removed_on == null
              || (r.state == 'removed' && (r.installed_on == null || r.removed_on >= r.installed_on)))
            && isListOf(r.earlier_periods, '(' + getDayPattern() + ')?/(' + getDayPattern() + ')?', 50);
        }

        function isRecord(r) {
          return hasExactKeys(getPartFields().concat(['id', 'vehicle_id', 'part_id', 'category_order', 'state',
              'quantity', 'installed_on', 'removed_on', 'earlier_periods', 'notes', 'photo_urls',
              'created_at', 'state_changed_at']))
            && isId(recordId) && r.id == recordId && r.vehicle_id == vehicleId
            && (r.status == 'one_off' ? isOneOff(r) : isPartUnchanged() || matchesCatalogPart(r))
            && r.category == getCategories()[r.category_order] && hasValidHistory(r)
            && r.quantity is int && r.quantity >= 1 && r.quantity <= 999 && isTextOrNull(r.notes, 2000)
            && isListOf(r.photo_urls, getPhotoPattern('vehicle/' + vehicleId), 6)
            && isValidTimestamp('created_at') && isValidTimestamp('state_changed_at');
        }

        allow read: if isUser(getVehicle(vehicleId).owner_id)
          || (canReadVehicle(getVehicle(vehicleId)) && resource.data.status in ['verified', 'one_off']
            && resource.data.state in ['installed', 'removed']);
        allow create, update: if canEditVehicle(getVehicle(vehicleId)) && isRecord(getNewData());
        allow delete: if canEditVehicle(getVehicle(vehicleId));
      }

      match /costs/{recordId} {
        function isCost(c) {
          let record = getAfter(/databases/$(database)/documents/vehicles/$(vehicleId)/installedParts/$(recordId));
          return hasExactKeys(['id', 'state', 'cost_cents', 'receipt_url', 'private_note'])
            && c.id == recordId && c.state == record.data.state && isCountOrNull(c.cost_cents, 999999999)
            && isPhotoOrNull(c.receipt_url, 'receipt/' + vehicleId) && isTextOrNull(c.private_note, 2000);
        }

        allow read: if isUser(getVehicle(vehicleId).owner_id) && isSessionValid();
        allow create, update: if canEditVehicle(getVehicle(vehicleId)) && isCost(getNewData());
        allow delete: if canEditVehicle(getVehicle(vehicleId));
      }

      match /milestones/{milestoneId} {
        function isMilestone(m) {
          return hasExactKeys(['id', 'vehicle_id', 'title', 'type', 'happened_on', 'odometer', 'note', 'photo_url',
              'power_hp', 'torque_lbft', 'time_kind', 'time_ms', 'created_at'])
            && isId(milestoneId) && m.id == milestoneId && m.vehicle_id == vehicleId
            && isText(m.title, 80) && m.type in ['purchase', 'install', 'dyno', 'show', 'track', 'other']
            && m.happened_on.matches(getDayPattern()) && isCountOrNull(m.odometer, 9999999)
            && isTextOrNull(m.note, 2000) && isPhotoOrNull(m.photo_url, 'vehicle/' + vehicleId)
            && isCountOrNull(m.power_hp, 20000) && isCountOrNull(m.torque_lbft, 20000)
            && m.time_kind in [null, 'lap', 'quarter_mile'] && isCountOrNull(m.time_ms, 3600000)
            && isValidTimestamp('created_at');
        }

        allow read: if canReadVehicle(getVehicle(vehicleId));
        allow create, update: if canEditVehicle(getVehicle(vehicleId)) && isMilestone(getNewData());
        allow delete: if canEditVehicle(getVehicle(vehicleId));
      }

      match /comments/{commentId} {
        function isValidReply(c) {
          let parent = get(/databases/$(database)/documents/vehicles/$(vehicleId)/comments/$(c.reply_to_id)).data;
          return c.reply_to_handle == parent.author_handle && !hasBlockWith(parent.author_id);
        }

        function isNewComment(c) {
          let author = getProfile(c.author_id);
          return hasExactKeys(['id', 'vehicle_id', 'author_id', 'author_handle', 'author_avatar_url', 'body',
              'reply_to_id', 'reply_to_handle', 'created_at', 'deleted'])
            && isId(commentId) && c.id == commentId && c.vehicle_id == vehicleId
            && c.author_handle == author.handle && c.author_avatar_url == author.avatar_url
            && (c.reply_to_id == null ? c.reply_to_handle == null : isValidReply(c))
            && isText(c.body, 1000) && c.deleted == false && c.created_at == request.time;
        }

        function isRetry() {
          return getChangedKeys().hasOnly(['created_at']) && canInteractWith(getVehicle(vehicleId)) && isNewComment(getNewData());
        }

        function isRemoval() {
          return getChangedKeys().hasOnly(['deleted', 'body']) && getNewData().deleted == true && getNewData().body == '';
        }

        allow read: if canReadVehicle(getVehicle(vehicleId));
        allow create: if canWriteAs(getNewData().author_id) && canInteractWith(getVehicle(vehicleId))
          && isNewComment(getNewData());
        allow update: if canWriteAs(resource.data.author_id) && (isRemoval() || isRetry());
      }
    }

    // The account export lists a member's own comments across all vehicles.
    match /{path=**}/comments/{commentId} {
      allow list: if isUser(resource.data.author_id);
    }

    // Catalog

    match /brands/{brandId} {
      allow read: if isSignedIn();
    }

    match /catalogIndex/{name} {
      allow read: if isSignedIn();
    }

    match /parts/{partId} {
      allow read: if isSignedIn()
        && (resource.data.status == 'verified' || isUser(resource.data.submitted_by) || isModerator());
    }

    // Community

    match /follows/{followId} {
      function getFollowerId() {
        return followId.split('_')[0];
      }

      function isFollow(f) {
        let vehicle = getVehicle(f.vehicle_id);
        return hasExactKeys(['follower_id', 'vehicle_id', 'created_at', 'activity_at'])
          && followId == f.follower_id + '_' + f.vehicle_id
          && f.created_at == request.time && f.activity_at == request.time
          && vehicle.owner_id != f.follower_id && canInteractWith(vehicle);
      }

      allow get: if isUser(getFollowerId());
      allow list: if isUser(resource.data.follower_id);
      allow create, update: if canWriteAs(getNewData().follower_id) && isFollow(getNewData());
      allow delete: if canWriteAs(getFollowerId());
    }

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.user_id);
      allow update: if canWriteAs(resource.data.user_id) && getChangedKeys().hasOnly(['read']) && getNewData().read is bool;
      allow delete: if canWriteAs(resource.data.user_id);
    }

    // Safety

    match /reports/{reportId} {
      // A report names its reporter, who must stay unknown to the user it is about.
      allow read: if isModerator() && resource.data.owner_id != request.auth.uid;
    }

    match /suspensions/{uid} {
      allow get: if isUser(uid);
      allow read: if isModerator();
    }

    // Events

    function isHost(eventId) {
      return isUser(get(/databases/$(database)/documents/events/$(eventId)).data.host_id);
    }

    function isAttendee(eventId) {
      return isSignedIn() && exists(/databases/$(database)/documents/attendances/$(eventId + '_' + request.auth.uid));
    }

    match /events/{eventId} {
      // Knowing a private event's id is the invitation.
      allow get: if isSignedIn();
      allow list: if isSignedIn() && (resource.data.is_public == true || isUser(resource.data.host_id));

      match /plates/{uid} {
        allow read: if (isUser(uid) || isHost(eventId)) && isSessionValid();
      }

      match /removals/{uid} {
        allow get: if isUser(uid);
      }
    }

    match /attendances/{attendanceId} {
      allow get: if isUser(attendanceId.split('_')[1]);
      allow read: if isUser(resource.data.user_id) || isAttendee(resource.data.event_id)
        || isHost(resource.data.event_id);
    }
  }
}
