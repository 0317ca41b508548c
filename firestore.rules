rules_version = '2';

// Everything is denied unless it is allowed here. docs/data.md has the same rules as a table.
// The limits are those in domain/, and test/rules checks each at its edge.
service cloud.firestore {
  match /databases/{database}/documents {

    // Who is asking

    function signedIn() {
      return request.auth != null;
    }

    function isUser(uid) {
      return signedIn() && request.auth.uid == uid;
    }

    function profileOf(uid) {
      return get(/databases/$(database)/documents/profiles/$(uid)).data;
    }

    function vehicleOf(id) {
      return get(/databases/$(database)/documents/vehicles/$(id)).data;
    }

    function notRevoked() {
      let revocation = /databases/$(database)/documents/profiles/$(request.auth.uid)/private/revocation;
      return !exists(revocation)
        || request.auth.token.auth_time * 1000 >= get(revocation).data.revoked_at.toMillis();
    }

    // A token outlives a suspension, a revocation or a role by up to an hour, so each is checked live.
    function writesAs(uid) {
      return isUser(uid) && !profileOf(uid).suspended && notRevoked();
    }

    function isModerator() {
      return signedIn() && request.auth.token.get('moderator', false) == true
        && profileOf(request.auth.uid).is_moderator && !profileOf(request.auth.uid).suspended;
    }

    // The server stores a block under both users, so one lookup checks both directions.
    function hasBlockWith(uid) {
      return exists(/databases/$(database)/documents/profiles/$(request.auth.uid)/blocks/$(uid));
    }

    function isGarageVisible(profile) {
      return profile.garage_public && !profile.suspended;
    }

    function canSee(vehicle) {
      return signedIn() && (isUser(vehicle.owner_id) || isGarageVisible(profileOf(vehicle.owner_id)));
    }

    function isStanding(vehicle) {
      return !('deleting' in vehicle);
    }

    function canEdit(vehicle) {
      return writesAs(vehicle.owner_id) && isStanding(vehicle);
    }

    function canInteractWith(vehicle) {
      return isStanding(vehicle) && isGarageVisible(profileOf(vehicle.owner_id)) && !hasBlockWith(vehicle.owner_id);
    }

    // What is being written

    function incoming() {
      return request.resource.data;
    }

    function changed() {
      return incoming().diff(resource.data).affectedKeys();
    }

    function hasExactly(keys) {
      return incoming().keys().toSet() == keys.toSet();
    }

    // A retried create arrives as an update that stamps the time again.
    function stampedOrKept(key) {
      return incoming()[key] == request.time || (resource != null && incoming()[key] == resource.data[key]);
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

    function dayPattern() {
      return '(19|20)[0-9]{2}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])';
    }

    function isDayOrNull(value) {
      return value == null || value.matches(dayPattern());
    }

    // Rules have no loops, so a list is checked as its joined text.
    function isListOf(values, pattern, max) {
      return values is list && values.size() <= max
        && (values == [] || (values.join(' ').split(' ') == values
          && (values.join(' ') + ' ').matches('(' + pattern + ' )+')));
    }

    // The URL of a photo in one of the writer's own folders.
    function photoPattern(folder) {
      return 'https?://[^ ]{1,200}/' + request.auth.uid + '/' + folder + '/[A-Za-z0-9-]{1,64}';
    }

    function isPhotoOrNull(value, folder) {
      return value == null || value.matches(photoPattern(folder));
    }

    // Accounts

    match /handles/{handle} {
      allow get: if signedIn();
    }

    match /profiles/{uid} {
      allow read: if signedIn();
      allow update: if writesAs(uid) && changed().hasOnly(['bio', 'avatar_url'])
        && isTextOrNull(incoming().bio, 160) && isPhotoOrNull(incoming().avatar_url, 'avatar');

      match /private/{name} {
        allow read: if isUser(uid);
        allow create, update: if name == 'settings' && writesAs(uid)
          && hasExactly(['push_token']) && isTextOrNull(incoming().push_token, 4096);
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
      function formFields() {
        return ['year', 'make', 'model', 'trim', 'nickname', 'description', 'photo_urls',
          'odometer_unit', 'previously_owned', 'created_at', 'updated_at'];
      }

      // A new year starts up to 14 hours ahead of UTC.
      function isVehicle(v) {
        return v.year is int && v.year >= 1900 && v.year <= (request.time + duration.value(14, 'h')).year() + 1
          && isText(v.make, 40) && isText(v.model, 60) && isTextOrNull(v.trim, 60)
          && isTextOrNull(v.nickname, 40) && isTextOrNull(v.description, 2000)
          && isListOf(v.photo_urls, photoPattern('vehicle/' + vehicleId), 10)
          && v.odometer_unit in ['mi', 'km'] && v.previously_owned is bool
          && stampedOrKept('created_at') && v.updated_at == request.time;
      }

      allow get: if signedIn() && (resource == null || canSee(resource.data));
      // A list across owners cannot look up each profile, so it relies on the copy that the server keeps.
      allow list: if signedIn() && (resource.data.is_public == true || isUser(resource.data.owner_id));
      allow create: if writesAs(incoming().owner_id) && isId(vehicleId) && incoming().id == vehicleId
        && hasExactly(formFields().concat(['id', 'owner_id', 'is_public'])) && isVehicle(incoming())
        && incoming().is_public == profileOf(request.auth.uid).garage_public;
      allow update: if canEdit(resource.data) && changed().hasOnly(formFields()) && isVehicle(incoming());

      match /installedParts/{recordId} {
        function categories() {
          return ['engine', 'intake', 'exhaust', 'suspension', 'wheels', 'tires', 'brakes',
            'exterior', 'interior', 'electronics', 'other'];
        }

        function partFields() {
          return ['brand', 'name', 'part_number', 'category', 'status', 'reject_reason'];
        }

        function isOneOff(r) {
          return r.part_id == null && r.reject_reason == null
            && isText(r.name, 240) && isTextOrNull(r.brand, 80) && isTextOrNull(r.part_number, 80);
        }

        function copiesItsPart(r) {
          let part = get(/databases/$(database)/documents/parts/$(r.part_id)).data;
          return (part.status == 'verified' || isUser(part.submitted_by))
            && r.diff(part).unchangedKeys().hasAll(partFields());
        }

        function keepsItsPart() {
          return resource != null && !changed().hasAny(partFields().concat(['part_id']));
        }

        function hasSoundHistory(r) {
          return r.state in ['planned', 'ordered', 'installed', 'removed']
            && isDayOrNull(r.installed_on) && isDayOrNull(r.removed_on)
            && (r.installed_on == null || r.state in ['installed', 'removed'])
            && (r.removed_on == null
              || (r.state == 'removed' && (r.installed_on == null || r.removed_on >= r.installed_on)))
            && isListOf(r.earlier_periods, '(' + dayPattern() + ')?/(' + dayPattern() + ')?', 50);
        }

        function isRecord(r) {
          return hasExactly(partFields().concat(['id', 'vehicle_id', 'part_id', 'category_order', 'state',
              'quantity', 'installed_on', 'removed_on', 'earlier_periods', 'notes', 'photo_urls',
              'created_at', 'state_changed_at']))
            && isId(recordId) && r.id == recordId && r.vehicle_id == vehicleId
            && (r.status == 'one_off' ? isOneOff(r) : keepsItsPart() || copiesItsPart(r))
            && r.category == categories()[r.category_order] && hasSoundHistory(r)
            && r.quantity is int && r.quantity >= 1 && r.quantity <= 999 && isTextOrNull(r.notes, 2000)
            && isListOf(r.photo_urls, photoPattern('vehicle/' + vehicleId), 6)
            && stampedOrKept('created_at') && stampedOrKept('state_changed_at');
        }

        allow read: if isUser(vehicleOf(vehicleId).owner_id)
          || (canSee(vehicleOf(vehicleId)) && resource.data.status in ['verified', 'one_off']
            && resource.data.state in ['installed', 'removed']);
        allow create, update: if canEdit(vehicleOf(vehicleId)) && isRecord(incoming());
        allow delete: if canEdit(vehicleOf(vehicleId));
      }

      match /costs/{recordId} {
        function isCost(c) {
          let record = getAfter(/databases/$(database)/documents/vehicles/$(vehicleId)/installedParts/$(recordId));
          return hasExactly(['id', 'state', 'cost_cents', 'receipt_url', 'private_note'])
            && c.id == recordId && c.state == record.data.state && isCountOrNull(c.cost_cents, 999999999)
            && isPhotoOrNull(c.receipt_url, 'receipt/' + vehicleId) && isTextOrNull(c.private_note, 2000);
        }

        allow read: if isUser(vehicleOf(vehicleId).owner_id);
        allow create, update: if canEdit(vehicleOf(vehicleId)) && isCost(incoming());
        allow delete: if canEdit(vehicleOf(vehicleId));
      }

      match /milestones/{milestoneId} {
        function isMilestone(m) {
          return hasExactly(['id', 'vehicle_id', 'title', 'type', 'happened_on', 'odometer', 'note', 'photo_url',
              'power_hp', 'torque_lbft', 'time_kind', 'time_ms', 'created_at'])
            && isId(milestoneId) && m.id == milestoneId && m.vehicle_id == vehicleId
            && isText(m.title, 80) && m.type in ['purchase', 'install', 'dyno', 'show', 'track', 'other']
            && m.happened_on.matches(dayPattern()) && isCountOrNull(m.odometer, 9999999)
            && isTextOrNull(m.note, 2000) && isPhotoOrNull(m.photo_url, 'vehicle/' + vehicleId)
            && isCountOrNull(m.power_hp, 20000) && isCountOrNull(m.torque_lbft, 20000)
            && m.time_kind in [null, 'lap', 'quarter_mile'] && isCountOrNull(m.time_ms, 3600000)
            && stampedOrKept('created_at');
        }

        allow read: if canSee(vehicleOf(vehicleId));
        allow create, update: if canEdit(vehicleOf(vehicleId)) && isMilestone(incoming());
        allow delete: if canEdit(vehicleOf(vehicleId));
      }

      match /comments/{commentId} {
        function isValidReply(c) {
          let parent = get(/databases/$(database)/documents/vehicles/$(vehicleId)/comments/$(c.reply_to_id)).data;
          return c.reply_to_handle == parent.author_handle && !hasBlockWith(parent.author_id);
        }

        function isNewComment(c) {
          let author = profileOf(c.author_id);
          return hasExactly(['id', 'vehicle_id', 'author_id', 'author_handle', 'author_avatar_url', 'body',
              'reply_to_id', 'reply_to_handle', 'created_at', 'deleted'])
            && isId(commentId) && c.id == commentId && c.vehicle_id == vehicleId
            && c.author_handle == author.handle && c.author_avatar_url == author.avatar_url
            && (c.reply_to_id == null ? c.reply_to_handle == null : isValidReply(c))
            && isText(c.body, 1000) && c.deleted == false && c.created_at == request.time;
        }

        function isRetry() {
          return changed().hasOnly(['created_at']) && canInteractWith(vehicleOf(vehicleId)) && isNewComment(incoming());
        }

        function isRemoval() {
          return changed().hasOnly(['deleted', 'body']) && incoming().deleted == true && incoming().body == '';
        }

        allow read: if canSee(vehicleOf(vehicleId));
        allow create: if writesAs(incoming().author_id) && canInteractWith(vehicleOf(vehicleId))
          && isNewComment(incoming());
        allow update: if writesAs(resource.data.author_id) && (isRemoval() || isRetry());
      }
    }

    // The account export lists a member's own comments across all vehicles.
    match /{path=**}/comments/{commentId} {
      allow list: if isUser(resource.data.author_id);
    }

    // Catalog

    match /brands/{brandId} {
      allow read: if signedIn();
    }

    match /catalogIndex/{name} {
      allow read: if signedIn();
    }

    match /parts/{partId} {
      allow read: if signedIn()
        && (resource.data.status == 'verified' || isUser(resource.data.submitted_by) || isModerator());
    }

    // Community

    match /follows/{followId} {
      function follower() {
        return followId.split('_')[0];
      }

      function isFollow(f) {
        let vehicle = vehicleOf(f.vehicle_id);
        return hasExactly(['follower_id', 'vehicle_id', 'created_at', 'activity_at'])
          && followId == f.follower_id + '_' + f.vehicle_id
          && f.created_at == request.time && f.activity_at == request.time
          && vehicle.owner_id != f.follower_id && canInteractWith(vehicle);
      }

      allow get: if isUser(follower());
      allow list: if isUser(resource.data.follower_id);
      allow create, update: if writesAs(incoming().follower_id) && isFollow(incoming());
      allow delete: if writesAs(follower());
    }

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.user_id);
      allow update: if writesAs(resource.data.user_id) && changed().hasOnly(['read']) && incoming().read is bool;
      allow delete: if writesAs(resource.data.user_id);
    }

    // Safety

    match /reports/{reportId} {
      allow read: if isModerator();
    }

    match /suspensions/{uid} {
      allow get: if isUser(uid);
      allow read: if isModerator();
    }

    // Events

    function hosts(eventId) {
      return isUser(get(/databases/$(database)/documents/events/$(eventId)).data.host_id);
    }

    function attends(eventId) {
      return signedIn() && exists(/databases/$(database)/documents/attendances/$(eventId + '_' + request.auth.uid));
    }

    match /events/{eventId} {
      // Knowing a private event's id is the invitation.
      allow get: if signedIn();
      allow list: if signedIn() && (resource.data.is_public == true || isUser(resource.data.host_id));

      match /plates/{uid} {
        allow read: if isUser(uid) || hosts(eventId);
      }

      match /removals/{uid} {
        allow get: if isUser(uid);
      }
    }

    match /attendances/{attendanceId} {
      allow get: if isUser(attendanceId.split('_')[1]);
      allow read: if isUser(resource.data.user_id) || attends(resource.data.event_id)
        || hosts(resource.data.event_id);
    }
  }
}
