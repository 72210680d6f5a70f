rules_version = '2';

// Only a document's owner can write it. Whatever is not allowed here, unknown fields included, is denied.
// Memberships, invitations, channels, public slugs and rate limits are written only by the functions.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getIncoming() {
      return request.resource.data;
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9_-]{1,128}');
    }

    function isOptionalId(value) {
      return value == null || isId(value);
    }

    function isDate(value) {
      return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isOptionalDate(value) {
      return value == null || isDate(value);
    }

    function isList(value, maxSize) {
      return value is list && value.size() <= maxSize;
    }

    function isIntBetween(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    // Synced records

    function listSyncFields() {
      return ['version', 'updatedAt', 'updatedBy', 'mutationIds', 'deleted'];
    }

    function isNextVersion() {
      let record = getIncoming();
      return record.version == (resource == null ? 1 : resource.data.version + 1)
        && record.updatedAt == request.time
        && isUser(record.updatedBy)
        && isList(record.mutationIds, 5);
    }

    // Writing over a tombstone is a create.
    function isNewRecord() {
      return resource == null || resource.data.deleted;
    }

    function isRecordCreate() {
      return isNewRecord() && getIncoming().deleted == false && isNextVersion();
    }

    function isRecordUpdate() {
      return resource != null && !resource.data.deleted && getIncoming().deleted == false && isNextVersion();
    }

    // A tombstone holds exactly `keptFields`, unchanged.
    function isRecordDelete(keptFields) {
      return resource != null && !resource.data.deleted && getIncoming().deleted == true && isNextVersion()
        && hasOnlyFields(keptFields)
        && !getChangedFields().hasAny(keptFields);
    }

    function hasOnlyFields(fields) {
      return getIncoming().keys().hasOnly(fields.concat(listSyncFields()));
    }

    function changesOnly(fields) {
      return getChangedFields().hasOnly(fields.concat(listSyncFields()));
    }

    function isRecordSave(immutableFields) {
      return isRecordCreate() || (isRecordUpdate() && !getChangedFields().hasAny(immutableFields));
    }

    // Users

    match /users/{userId} {
      function isValidNewUser(user) {
        return user.keys().hasOnly(['authSubject', 'displayName', 'email', 'createdAt'])
          && user.authSubject == userId
          && isText(user.displayName, 60)
          && user.email == request.auth.token.email
          && user.createdAt == request.time;
      }

      allow get: if isUser(userId);
      allow create: if isUser(userId) && isValidNewUser(getIncoming());
      allow update: if isUser(userId)
        && getChangedFields().hasOnly(['displayName'])
        && isText(getIncoming().displayName, 60);

      match /pushTokens/{tokenId} {
        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId)
          && getIncoming().keys().hasOnly(['token', 'platform', 'updatedAt'])
          && isText(getIncoming().token, 4096)
          && getIncoming().platform in ['ios', 'android']
          && getIncoming().updatedAt == request.time;
      }

      match /readMarkers/{markerId} {
        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId)
          && getIncoming().keys().hasOnly(['stableId', 'channel', 'lastReadAt', 'updatedAt'])
          && isId(getIncoming().stableId)
          && isText(getIncoming().channel, 140)
          && getIncoming().lastReadAt is timestamp
          && getIncoming().updatedAt == request.time;
      }

      match /notifications/{notificationId} {
        allow read: if isUser(userId);
        allow update: if isUser(userId) && getChangedFields().hasOnly(['read']) && getIncoming().read is bool;
      }
    }

    match /{path=**}/members/{memberId} {
      allow list: if isUser(resource.data.userId);
    }

    // Stables

    match /stables/{stableId} {
      function getRecordPath(collection, id) {
        return /databases/$(database)/documents/stables/$(stableId)/$(collection)/$(id);
      }

      function getRecord(collection, id) {
        return get(getRecordPath(collection, id)).data;
      }

      // The record as it will be once the transaction has committed.
      function getRecordAfter(collection, id) {
        return getAfter(getRecordPath(collection, id)).data;
      }

      function getMembership() {
        return get(getRecordPath('members', request.auth.uid)).data;
      }

      function hasRole(roles) {
        let membership = getMembership();
        return membership.status == 'active' && membership.role in roles;
      }

      function isMember() {
        return request.auth != null && getMembership().status == 'active';
      }

      function isStaff() {
        return request.auth != null && hasRole(['owner', 'member']);
      }

      function isStableOwner() {
        return request.auth != null && hasRole(['owner']);
      }

      function isSharedHorse(horseId) {
        return isMember() && horseId in getMembership().sharedHorseIds;
      }

      function isLiveHorse(horseId) {
        return isId(horseId) && !getAfter(getRecordPath('horses', horseId)).data.deleted;
      }

      function canAddToHorse(horseId) {
        return (isStaff() || isSharedHorse(horseId)) && isLiveHorse(horseId);
      }

      function canAddToChannel(channel, horseId) {
        return (horseId == null && channel == 'stable' && isStaff())
          || (horseId is string && channel == 'horse:' + horseId && canAddToHorse(horseId));
      }

      // An update or a delete cannot change `authorId`, so this also holds for the stored record.
      function isAuthor() {
        return isUser(getIncoming().authorId) && isMember();
      }

      allow get: if isMember();
      allow update: if isStableOwner()
        && getChangedFields().hasOnly(['name', 'timeZone'])
        && isText(getIncoming().name, 60)
        && getIncoming().timeZone.matches('[A-Za-z0-9_+/-]{1,64}');

      // A transaction reads a record before it creates it.
      match /{collection}/{id} {
        allow get: if resource == null && collection != 'invitations' && isMember();
      }

      match /members/{memberId} {
        allow read: if isMember();
      }

      match /invitations/{invitationId} {
        allow read: if isStableOwner();
      }

      match /horses/{horseId} {
        function isValidHorse(horse) {
          return hasOnlyFields([
              'name', 'sex', 'status', 'breedingOnly', 'dateOfBirth', 'birthYear', 'breed', 'colour', 'heightCm',
              'stallName', 'microchip', 'registrationNumbers', 'sireName', 'damName', 'damsireName', 'sireId',
              'damId', 'ancestorNames', 'tags', 'photoIds'
            ])
            && isText(horse.name, 60)
            && horse.sex in ['mare', 'stallion', 'gelding']
            && horse.status in ['active', 'forSale', 'sold', 'retired']
            && (horse.breedingOnly == false || (horse.breedingOnly == true && horse.sex == 'mare'))
            && isOptionalDate(horse.dateOfBirth)
            && (horse.birthYear == null || isIntBetween(horse.birthYear, 1900, 2200))
            && isOptionalText(horse.breed, 60)
            && isOptionalText(horse.colour, 60)
            && (horse.heightCm == null || isIntBetween(horse.heightCm, 40, 230))
            && isOptionalText(horse.stallName, 60)
            && isOptionalText(horse.microchip, 40)
            && isList(horse.registrationNumbers, 20)
            && isOptionalText(horse.sireName, 60)
            && isOptionalText(horse.damName, 60)
            && isOptionalText(horse.damsireName, 60)
            && isOptionalId(horse.sireId) && horse.sireId != horseId
            && isOptionalId(horse.damId) && horse.damId != horseId
            && horse.ancestorNames is map && horse.ancestorNames.size() <= 11
            && isList(horse.tags, 30)
            && isList(horse.photoIds, 50);
        }

        function isSexChangeDuringCycle() {
          return getIncoming().sex != resource.data.sex && existsAfter(getRecordPath('mareLocks', horseId));
        }

        allow read: if isStaff() || isSharedHorse(horseId);
        allow create, update: if isStaff()
          && (isRecordCreate() || (isRecordUpdate() && !isSexChangeDuringCycle()))
          && isValidHorse(getIncoming());
        allow update: if isRecordDelete(['name']) && isStableOwner();
      }

      match /tackItems/{tackItemId} {
        function isValidTackItem(tackItem) {
          return hasOnlyFields(['horseId', 'type', 'description', 'size'])
            && isLiveHorse(tackItem.horseId)
            && tackItem.type in ['saddle', 'bridle', 'bit', 'girth', 'pad', 'boots', 'rug', 'other']
            && isText(tackItem.description, 200)
            && isOptionalText(tackItem['size'], 40);
        }

        allow read: if isStaff() || isSharedHorse(resource.data.horseId);
        allow create, update: if isStaff()
          && (isRecordDelete(['horseId']) || (isRecordSave(['horseId']) && isValidTackItem(getIncoming())));
      }

      match /notes/{noteId} {
        function isValidNote(note) {
          return hasOnlyFields(['horseId', 'authorId', 'text', 'mediaId', 'pinned', 'isAlert', 'createdAt'])
            && canAddToHorse(note.horseId)
            && isText(note.text, 4000)
            && isOptionalId(note.mediaId)
            && note.pinned is bool
            && (note.isAlert == false || (note.isAlert == true && note.pinned))
            && note.createdAt is timestamp;
        }

        allow read: if isStaff() || isSharedHorse(resource.data.horseId);
        allow create, update: if isAuthor()
          && (isRecordDelete(['horseId', 'authorId'])
            || (isRecordSave(['horseId', 'authorId', 'createdAt']) && isValidNote(getIncoming())));
      }

      match /media/{mediaId} {
        function canAddToScope(media) {
          return canAddToChannel(media.scope, media.horseId)
            || (media.scope.matches('listing:[A-Za-z0-9_-]{1,128}') && media.horseId == null && isStableOwner());
        }

        function isValidMedia(media) {
          return hasOnlyFields([
              'kind', 'scope', 'horseId', 'authorId', 'remoteId', 'thumbnailRemoteId', 'width', 'height',
              'durationSec', 'uploadState', 'createdAt'
            ])
            && canAddToScope(media)
            && ((media.kind == 'photo' && media.durationSec == null)
              || (media.kind == 'video' && media.durationSec >= 0 && media.durationSec <= 300))
            && isOptionalText(media.remoteId, 600)
            && isOptionalText(media.thumbnailRemoteId, 600)
            && isIntBetween(media.width, 1, 20000)
            && isIntBetween(media.height, 1, 20000)
            && media.uploadState in ['pending', 'uploaded', 'failed']
            && media.createdAt is timestamp;
        }

        allow read: if isStaff() || isSharedHorse(resource.data.horseId);
        allow create, update: if isAuthor()
          && (isRecordDelete(['scope', 'horseId', 'authorId'])
            || (isRecordSave(['kind', 'scope', 'horseId', 'authorId']) && isValidMedia(getIncoming())));
      }

      match /messages/{messageId} {
        function isValidMessage(message) {
          return hasOnlyFields(['channel', 'horseId', 'authorId', 'text', 'mediaId', 'mentionedUserIds', 'createdAt'])
            && canAddToChannel(message.channel, message.horseId)
            && (isText(message.text, 4000) || (message.text == '' && message.mediaId != null))
            && isOptionalId(message.mediaId)
            && isList(message.mentionedUserIds, 50)
            && message.createdAt == request.time;
        }

        allow read: if isStaff() || isSharedHorse(resource.data.horseId);
        allow create, update: if isAuthor()
          && (isRecordDelete(['channel', 'horseId', 'authorId']) || (isRecordCreate() && isValidMessage(getIncoming())));
      }

      match /channels/{channel} {
        allow read: if isStaff() || isSharedHorse(resource.data.horseId);
      }

      match /saleListings/{listingId} {
        function isValidListing(listing) {
          return hasOnlyFields([
              'horseId', 'price', 'currency', 'priceOnRequest', 'description', 'mediaIds', 'showPedigree',
              'showHeight', 'showColour', 'showRegistrations', 'location', 'contactPhone', 'status', 'publicSlug',
              'publicUrl', 'publishedAt', 'createdAt'
            ])
            && isLiveHorse(listing.horseId)
            && (listing.price == null || isIntBetween(listing.price, 0, 999999999))
            && listing.currency.matches('[A-Z]{3}')
            && (listing.description == '' || isText(listing.description, 8000))
            && isList(listing.mediaIds, 50)
            && [
              listing.priceOnRequest, listing.showPedigree, listing.showHeight, listing.showColour,
              listing.showRegistrations
            ].hasOnly([true, false])
            && isOptionalText(listing.location, 120)
            && isOptionalText(listing.contactPhone, 40)
            && listing.createdAt is timestamp;
        }

        function isNewDraft(listing) {
          return isRecordCreate()
            && listing.status == 'draft'
            && [listing.publicSlug, listing.publicUrl, listing.publishedAt].hasOnly([null]);
        }

        function keepsServerFields() {
          return isRecordUpdate()
            && !getChangedFields().hasAny(['horseId', 'status', 'publicSlug', 'publicUrl', 'publishedAt']);
        }

        allow read: if isStableOwner();
        allow create, update: if isStableOwner()
          && (isNewDraft(getIncoming()) || keepsServerFields())
          && isValidListing(getIncoming());
        allow update: if isRecordDelete(['horseId']) && resource.data.status != 'published' && isStableOwner();
      }

      match /enquiries/{enquiryId} {
        allow read: if isStableOwner();
        allow update: if isStableOwner()
          && (isRecordDelete(['listingId']) || (isRecordUpdate() && changesOnly(['read']) && getIncoming().read is bool));
      }

      match /contacts/{contactId} {
        function isValidContact(contact) {
          return hasOnlyFields(['name', 'type', 'company', 'phone', 'email', 'notes', 'horseIds'])
            && isText(contact.name, 120)
            && contact.type in ['client', 'supplier', 'team', 'serviceProvider', 'other']
            && isOptionalText(contact.company, 120)
            && isOptionalText(contact.phone, 40)
            && isOptionalText(contact.email, 254)
            && isOptionalText(contact.notes, 4000)
            && isList(contact.horseIds, 2000);
        }

        allow read: if isStableOwner() || (isStaff() && resource.data.type in ['serviceProvider', 'supplier', 'team']);
        allow create, update: if isStableOwner()
          && (isRecordDelete(['type']) || (isRecordSave([]) && isValidContact(getIncoming())));
      }

      match /tasks/{taskId} {
        function listMoveFields() {
          return ['status', 'sortIndex', 'completedAt', 'completedBy', 'nextTaskId'];
        }

        // The fields that the next instance of a recurring task copies from its parent.
        function listSeriesFields() {
          return [
            'title', 'notes', 'horseIds', 'assigneeId', 'category', 'hasDueTime', 'recurrence',
            'recurrenceInterval', 'recurrenceEndDate', 'createdBy'
          ];
        }

        function isValidTask(task) {
          return hasOnlyFields(listSeriesFields().concat(listMoveFields()).concat(['dueAt', 'parentTaskId']))
            && isText(task.title, 120)
            && isOptionalText(task.notes, 4000)
            && isList(task.horseIds, 200)
            && isOptionalId(task.assigneeId)
            && task.category in ['care', 'training', 'vet', 'farrier', 'other']
            && (task.dueAt is timestamp || (task.dueAt == null && task.recurrence == 'none'))
            && task.hasDueTime is bool
            && task.recurrence in ['none', 'daily', 'weekly']
            && isIntBetween(task.recurrenceInterval, 1, 104)
            && isOptionalDate(task.recurrenceEndDate)
            && math.abs(task.sortIndex) < math.pow(2, 53)
            && isOptionalId(task.nextTaskId)
            && (task.get('status', null) == 'done'
              ? task.completedAt is timestamp
              : task.status in ['todo', 'inProgress'] && task.completedAt == null && task.completedBy == null);
        }

        // Ownership is read from the stored task, so a write cannot take a task over and move it at once.
        function isAssignee() {
          return isUser(resource.data.assigneeId) && isMember();
        }

        function isTaskOwner() {
          return resource.data.assigneeId in [null, request.auth.uid] ? isStaff() : isStableOwner();
        }

        function isTaskCreator() {
          return isUser(resource.data.createdBy) && isStaff();
        }

        function canUpdateTask(changedFields) {
          return isTaskOwner()
            || (changedFields.hasAny(listMoveFields()) ? isAssignee() && changesOnly(listMoveFields()) : isTaskCreator());
        }

        function isOwnCompletion(task) {
          return task.status != 'done' || isUser(task.completedBy);
        }

        function isTaskUpdate(changedFields) {
          return canUpdateTask(changedFields)
            && !changedFields.hasAny(['createdBy', 'parentTaskId'])
            && (resource.data.nextTaskId == null || !('nextTaskId' in changedFields))
            && (!changedFields.hasAny(['completedAt', 'completedBy']) || isOwnCompletion(getIncoming()));
        }

        function isUnmodifiedCopy(task, parent) {
          return parent.nextTaskId == taskId
            && task.status == 'todo'
            && task.dueAt > parent.dueAt
            && task.diff(parent).unchangedKeys().hasAll(listSeriesFields());
        }

        // The parent's own rule decides whether the user may complete or reopen it.
        function isNextOfCompletedParent(task) {
          let parent = getRecordAfter('tasks', task.parentTaskId);
          return getRecord('tasks', task.parentTaskId).status != 'done'
            && parent.status == 'done'
            && isUnmodifiedCopy(task, parent);
        }

        function isNextOfReopenedParent(task) {
          let parent = getRecord('tasks', task.parentTaskId);
          return parent.status == 'done'
            && getRecordAfter('tasks', task.parentTaskId).status != 'done'
            && isUnmodifiedCopy(task, parent);
        }

        function isTaskCreate(task) {
          return task.nextTaskId == null
            && (task.parentTaskId == null
              ? isStaff() && isUser(task.createdBy) && isOwnCompletion(task)
              : isNextOfCompletedParent(task));
        }

        function isTaskSave(task) {
          return isNextVersion()
            && (isNewRecord() ? isTaskCreate(task) : isTaskUpdate(getChangedFields()))
            && isValidTask(task);
        }

        function isTaskDelete() {
          return isRecordDelete(['assigneeId', 'createdBy', 'parentTaskId'])
            && (isTaskOwner() || isTaskCreator() || isNextOfReopenedParent(resource.data));
        }

        allow read: if isStaff() || isAssignee();
        allow create, update: if getIncoming().get('deleted', null) == false ? isTaskSave(getIncoming()) : isTaskDelete();
      }

      // Feed

      // A log copies these fields from its plan item.
      function isValidRation(ration, otherFields) {
        return hasOnlyFields(otherFields.concat(['horseId', 'slot', 'kind', 'product', 'amount', 'unit', 'isMedication']))
          && isLiveHorse(ration.horseId)
          && ration.slot in ['morning', 'midday', 'evening', 'night']
          && ration.kind in ['feed', 'supplement']
          && isText(ration.product, 80)
          && ration.amount > 0 && ration.amount <= 100000
          && ration.unit in ['kg', 'g', 'l', 'ml', 'scoop', 'lb', 'quart', 'flake']
          && (ration.isMedication == false || (ration.isMedication == true && ration.kind == 'supplement'));
      }

      match /feedPlanItems/{itemId} {
        function isValidItem(item) {
          return isValidRation(item, ['startDate', 'endDate', 'instructions'])
            && isDate(item.startDate)
            && (item.endDate == null || (isDate(item.endDate) && item.endDate >= item.startDate))
            && isOptionalText(item.instructions, 300);
        }

        allow read: if isStaff() || isSharedHorse(resource.data.horseId);
        allow create, update: if isStaff()
          && (isRecordDelete(['horseId']) || (isRecordSave(['horseId']) && isValidItem(getIncoming())));
      }

      match /feedLogs/{logId} {
        function isValidLog(log) {
          return isValidRation(log, ['feedPlanItemId', 'date', 'givenBy', 'givenAt'])
            && isDate(log.date)
            && logId == log.feedPlanItemId + '_' + log.date
            && getRecordAfter('feedPlanItems', log.feedPlanItemId).horseId == log.horseId
            && log.givenAt is timestamp;
        }

        // A delete cannot change `givenBy`, so this also holds for the stored log.
        function isLogAuthor() {
          return isUser(getIncoming().givenBy) && isStaff();
        }

        allow read: if isStaff() || isSharedHorse(resource.data.horseId);
        allow create, update: if isLogAuthor()
          && (isRecordDelete(['horseId', 'feedPlanItemId', 'date', 'givenBy'])
            || (isRecordCreate() && isValidLog(getIncoming())));
      }

      // Breeding

      function isActiveCycle(cycle) {
        return !cycle.deleted && cycle.status in ['open', 'pregnant'];
      }

      // A milestone is an event that a cycle has at most once. Its id lets the cycle's rule find it.
      function getMilestoneId(cycleId, type) {
        return cycleId + '_' + type;
      }

      // A lock exists exactly while its cycle is active and is never overwritten, so a mare has one such cycle.
      match /mareLocks/{mareId} {
        function isLockOfActiveCycle(lock) {
          let cycle = getRecordAfter('breedingCycles', lock.cycleId);
          return isActiveCycle(cycle) && cycle.mareId == mareId;
        }

        allow get: if isStaff();
        allow create: if isStaff()
          && getIncoming().keys().hasOnly(['cycleId'])
          && isLockOfActiveCycle(getIncoming());
        allow delete: if isStaff() && !isLockOfActiveCycle(resource.data);
      }

      match /breedingCycles/{cycleId} {
        function isValidCycle(cycle) {
          return hasOnlyFields(['mareId', 'stallionId', 'stallionName', 'method', 'sourceEmbryoId', 'startDate', 'status'])
            && isOptionalId(cycle.stallionId)
            && isOptionalText(cycle.stallionName, 60)
            && (cycle.method == 'embryoTransfer' || (cycle.method in ['natural', 'ai'] && cycle.sourceEmbryoId == null))
            && isDate(cycle.startDate);
        }

        function holdsMareLock(cycle) {
          let lockPath = getRecordPath('mareLocks', cycle.mareId);
          return existsAfter(lockPath) && getAfter(lockPath).data.cycleId == cycleId;
        }

        function hasMilestone(type) {
          return !getRecordAfter('breedingEvents', getMilestoneId(cycleId, type)).deleted;
        }

        // A milestone moves a cycle forwards, and only its deletion moves the cycle back.
        function isValidTransition(from, to) {
          return to in [from, 'closed']
            || (from == 'open' && to == 'pregnant' && hasMilestone('pregnancyConfirmed'))
            || (from == 'pregnant' && to in ['foaled', 'failed'] && hasMilestone(to))
            || (from == 'pregnant' && to == 'open' && !hasMilestone('pregnancyConfirmed'))
            || (from in ['foaled', 'failed'] && to == 'pregnant' && !hasMilestone(from));
        }

        function isCompleteTransfer(embryoId) {
          return getRecord('embryos', embryoId).status == 'stored'
            && getRecordAfter('embryos', embryoId).transferCycleId == cycleId
            && hasMilestone('embryoTransferred');
        }

        function isCycleStart(cycle) {
          return isNewRecord()
            && cycle.status == 'open'
            && getRecordAfter('horses', cycle.mareId).sex == 'mare'
            && (cycle.sourceEmbryoId == null || isCompleteTransfer(cycle.sourceEmbryoId));
        }

        function isCycleSave(cycle) {
          return isRecordSave(['mareId', 'sourceEmbryoId'])
            && isValidCycle(cycle)
            && (isCycleStart(cycle) || isValidTransition(resource.data.status, cycle.status));
        }

        // Deleting the cycle of a transfer returns its embryo to storage.
        function isCycleDelete() {
          return isRecordDelete(['mareId'])
            && (resource.data.sourceEmbryoId == null
              || getRecordAfter('embryos', resource.data.sourceEmbryoId).status == 'stored');
        }

        allow read: if isStaff() || isSharedHorse(resource.data.mareId);
        allow create, update: if isStaff()
          && (isCycleDelete() || isCycleSave(getIncoming()))
          && holdsMareLock(getIncoming()) == isActiveCycle(getIncoming());
      }

      match /breedingEvents/{eventId} {
        function isValidEvent(event) {
          return hasOnlyFields(['cycleId', 'mareId', 'type', 'date', 'notes', 'createdAt'])
            && isLiveHorse(event.mareId)
            && isDate(event.date)
            && isOptionalText(event.notes, 4000)
            && event.createdAt is timestamp;
        }

        function isValidMilestone(event, cycle) {
          let statusByType = {
            'embryoTransferred': 'open', 'pregnancyConfirmed': 'pregnant', 'foaled': 'foaled', 'failed': 'failed'
          };
          return eventId == getMilestoneId(event.cycleId, event.type)
            && cycle.status == statusByType[event.type]
            && (event.type != 'embryoTransferred' || cycle.method == 'embryoTransfer');
        }

        // These are accepted at any status, because they can have been recorded offline before it changed.
        function isRepeatableEvent(event, cycle) {
          return !eventId.matches('.*_(embryoTransferred|pregnancyConfirmed|foaled|failed)')
            && (event.type == 'scan'
              || (event.type in ['insemination', 'embryoFlushed'] && cycle.method != 'embryoTransfer'));
        }

        function isEventOfCycle(event) {
          let cycle = getRecordAfter('breedingCycles', event.cycleId);
          return !cycle.deleted
            && cycle.mareId == event.mareId
            && (isRepeatableEvent(event, cycle) || isValidMilestone(event, cycle));
        }

        function isRequiredByCycle(event) {
          let cycle = getRecordAfter('breedingCycles', event.cycleId);
          return !cycle.deleted
            && (event.type == cycle.status
              || (event.type == 'pregnancyConfirmed' && !(cycle.status in ['open', 'closed']))
              || (event.type == 'embryoTransferred' && cycle.sourceEmbryoId != null));
        }

        allow read: if isStaff() || isSharedHorse(resource.data.mareId);
        allow create, update: if isStaff()
          && isRecordSave(['cycleId', 'mareId', 'type', 'createdAt'])
          && isValidEvent(getIncoming())
          && (!isNewRecord() || isEventOfCycle(getIncoming()));
        allow update: if isRecordDelete(['mareId', 'cycleId']) && isStaff() && !isRequiredByCycle(resource.data);
      }

      match /embryos/{embryoId} {
        function isValidEmbryo(embryo) {
          return hasOnlyFields([
              'cycleId', 'flushEventId', 'donorMareId', 'donorMareName', 'sireId', 'sireName', 'label', 'ageDays',
              'status', 'recipientMareId', 'transferCycleId'
            ])
            && isOptionalId(embryo.flushEventId)
            && isText(embryo.donorMareName, 60)
            && isOptionalId(embryo.sireId)
            && isOptionalText(embryo.sireName, 60)
            && isText(embryo.label, 40)
            && isIntBetween(embryo.ageDays, 5, 10)
            && (embryo.status == 'transferred'
              || (embryo.status in ['stored', 'lost'] && embryo.recipientMareId == null && embryo.transferCycleId == null));
        }

        function isNewEmbryo(embryo) {
          return isNewRecord()
            && embryo.status == 'stored'
            && (embryo.donorMareId == null || isLiveHorse(embryo.donorMareId))
            && (embryo.cycleId == null || getRecordAfter('breedingCycles', embryo.cycleId).mareId == embryo.donorMareId);
        }

        function isTransfer(embryo) {
          let cycle = getRecordAfter('breedingCycles', embryo.transferCycleId);
          return resource.data.status == 'stored'
            && cycle.sourceEmbryoId == embryoId
            && cycle.mareId == embryo.recipientMareId;
        }

        function isTransferUndo(cycleId) {
          return !getRecord('breedingCycles', cycleId).deleted && getRecordAfter('breedingCycles', cycleId).deleted;
        }

        function isValidStatusChange(embryo) {
          return [resource.data.status, embryo.status].hasOnly(['stored', 'lost'])
            || !getChangedFields().hasAny(['status', 'recipientMareId', 'transferCycleId'])
            || (embryo.status == 'transferred' && isTransfer(embryo))
            || (embryo.status == 'stored' && isTransferUndo(resource.data.transferCycleId));
        }

        allow read: if isStaff()
          || isSharedHorse(resource.data.donorMareId)
          || isSharedHorse(resource.data.recipientMareId);
        allow create, update: if isStaff()
          && isRecordSave(['cycleId', 'flushEventId', 'donorMareId'])
          && isValidEmbryo(getIncoming())
          && (isNewEmbryo(getIncoming()) || isValidStatusChange(getIncoming()));
        allow update: if isRecordDelete(['donorMareId', 'recipientMareId'])
          && resource.data.status != 'transferred'
          && isStaff();
      }
    }
  }
}
