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
    function isRecordCreate() {
      return (resource == null || resource.data.deleted) && getIncoming().deleted == false && isNextVersion();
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

      function isManager() {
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
        return horseId == null
          ? channel == 'stable' && isStaff()
          : channel == 'horse:' + horseId && canAddToHorse(horseId);
      }

      // An update or a delete cannot change `authorId`, so this also holds for the stored record.
      function isAuthor() {
        return isUser(getIncoming().authorId) && isMember();
      }

      allow get: if isMember();
      allow update: if isManager()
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
        allow update: if isRecordDelete(['name']) && isManager();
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
          return media.scope.matches('listing:[A-Za-z0-9_-]{1,128}')
            ? media.horseId == null && isManager()
            : canAddToChannel(media.scope, media.horseId);
        }

        function isValidMedia(media) {
          return hasOnlyFields([
              'kind', 'scope', 'horseId', 'authorId', 'remoteId', 'thumbnailRemoteId', 'width', 'height',
              'durationSec', 'uploadState', 'createdAt'
            ])
            && canAddToScope(media)
            && (media.kind == 'video'
              ? media.durationSec >= 0 && media.durationSec <= 300
              : media.kind == 'photo' && media.durationSec == null)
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

        allow read: if isManager();
        allow create, update: if isManager()
          && (isNewDraft(getIncoming()) || keepsServerFields())
          && isValidListing(getIncoming());
        allow update: if isRecordDelete(['horseId']) && resource.data.status != 'published' && isManager();
      }

      match /enquiries/{enquiryId} {
        allow read: if isManager();
        allow update: if isManager()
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

        allow read: if isManager() || (isStaff() && resource.data.type in ['serviceProvider', 'supplier', 'team']);
        allow create, update: if isManager()
          && (isRecordDelete(['type']) || (isRecordSave([]) && isValidContact(getIncoming())));
      }

      match /tasks/{taskId} {
        allow read: if isStaff() || (isMember() && isUser(resource.data.assigneeId));
      }

      match /feedPlanItems/{itemId} {
        allow read: if isStaff() || isSharedHorse(resource.data.horseId);
      }

      match /feedLogs/{logId} {
        allow read: if isStaff() || isSharedHorse(resource.data.horseId);
      }

      match /breedingCycles/{cycleId} {
        allow read: if isStaff() || isSharedHorse(resource.data.mareId);
      }

      match /breedingEvents/{eventId} {
        allow read: if isStaff() || isSharedHorse(resource.data.mareId);
      }

      match /embryos/{embryoId} {
        allow read: if isStaff()
          || isSharedHorse(resource.data.donorMareId)
          || isSharedHorse(resource.data.recipientMareId);
      }
    }
  }
}
