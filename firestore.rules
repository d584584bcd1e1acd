rules_version = '2';

// Whatever no rule allows is denied, so a collection that is not named here is the server's alone.
// The field checks repeat the schemas of domain/documents, and the rules tests keep the two in step.
service cloud.firestore {
  match /databases/{database}/documents {
    match /networks/{networkId} {
      allow read: if request.auth != null;

      match /products/{productRef} {
        allow read: if request.auth != null;
      }
    }

    match /accounts/{accountId} {
      // A deleted account holds only its status and its public slug. Her other phones, which the deletion signs out,
      // read it to learn that they must clear their storage.
      allow get: if isOwner() || resource.data.status == 'deleted';
      allow update: if isOwner() && resource.data.status == 'active'
        && hasSyncFields(request.resource.data) && isProfileUpdate(request.resource.data);

      match /customers/{customerId} {
        allow read: if isOwner();
        allow create, update: if canWrite(customerId)
          && (isTombstone(request.resource.data) || (isNotDeleted() && isCustomer(request.resource.data)));
      }

      match /ownProducts/{productRef} {
        allow read: if isOwner();
        allow create, update: if canWrite(productRef)
          && (isTombstone(request.resource.data) || (isNotDeleted() && isOwnProduct(request.resource.data)));
      }

      match /sales/{saleId} {
        allow read: if isOwner();
        allow create: if canWrite(saleId)
          && (isTombstone(request.resource.data) || isNewSale(request.resource.data, saleId));
        allow update: if canWrite(saleId)
          && (isTombstone(request.resource.data) || (isNotDeleted() && isSaleUpdate(request.resource.data)));
      }

      match /orders/{orderId} {
        allow read: if isOwner();
        allow create: if canWrite(orderId) && isTombstone(request.resource.data);
        allow update: if canWrite(orderId)
          && (isTombstone(request.resource.data) || (isNotDeleted() && resolvesOrder(request.resource.data, orderId)));
      }

      match /storeItems/{productRef} {
        allow read: if isOwner();
        allow create, update: if canWrite(productRef) && isStoreItem(request.resource.data);
      }

      match /networkLinks/{networkId} {
        allow read: if isOwner();
        allow create, update: if canWrite(networkId) && isNetworkLink(request.resource.data);
      }

      match /repurchasePreferences/{preferenceId} {
        allow read: if isOwner();
        allow create, update: if canWrite(preferenceId) && isRepurchasePreference(request.resource.data);
      }

      match /media/{mediaKey} {
        allow read: if isOwner();
        allow create: if canWrite(mediaKey) && isMedia(request.resource.data);
        allow delete: if isActiveOwner();
      }

      match /appliedMutations/{mutationId} {
        allow read: if isOwner();
        allow create: if canWrite(mutationId) && request.resource.data.keys().hasOnly(['updatedAt']);
      }

      match /aiRequests/{requestId} {
        allow read: if isOwner();
      }

      function isOwner() {
        return request.auth != null && request.auth.uid == accountId;
      }

      // Look-ups of one path are cached, so a commit of any size spends one of its 20 here.
      function isActiveOwner() {
        return isOwner() && get(/databases/$(database)/documents/accounts/$(accountId)).data.status == 'active';
      }

      function canWrite(documentId) {
        return isActiveOwner() && isDocumentId(documentId) && hasSyncFields(request.resource.data);
      }

      // A converted order and its sale share an id and a commit, so an order converts only once.
      function isNewSale(sale, saleId) {
        let orderPath = /databases/$(database)/documents/accounts/$(accountId)/orders/$(saleId);
        return isSale(sale) && (sale.orderId == null || (
          sale.orderId == saleId && get(orderPath).data.status == 'new' && getAfter(orderPath).data.status == 'converted'
        ));
      }

      function resolvesOrder(order, orderId) {
        let salePath = /databases/$(database)/documents/accounts/$(accountId)/sales/$(orderId);
        return resource.data.status == 'new' && changesOnly(order, ['status'])
          && (order.status == 'rejected' || (order.status == 'converted' && getAfter(salePath).data.orderId == orderId));
      }
    }

    // Documents. Reading a missing field is an error that denies the write, so every field checked here is required.

    function isProfileUpdate(account) {
      return changesOnly(account, [
          'displayName', 'whatsappPhone', 'pixKey', 'pixKeyType', 'city', 'storeVersion', 'onboardingCompleted',
          'setupChecklistDismissed', 'costsHidden', 'birthdayAlertsEnabled', 'instalmentAlertsEnabled',
          'repurchaseAlertsEnabled', 'orderEmailsEnabled', 'aiEnabled'
        ])
        && isText(account.displayName, 80)
        && (account.whatsappPhone == null || isPhone(account.whatsappPhone))
        && (account.pixKey == null || isText(account.pixKey, 77))
        && (account.pixKeyType == null || account.pixKeyType in ['cpf', 'cnpj', 'email', 'phone', 'random'])
        && (account.city == null || isText(account.city, 60))
        && isDocumentId(account.storeVersion)
        && account.onboardingCompleted is bool
        && account.setupChecklistDismissed is bool
        && account.costsHidden is bool
        && account.birthdayAlertsEnabled is bool
        && account.instalmentAlertsEnabled is bool
        && account.repurchaseAlertsEnabled is bool
        && account.orderEmailsEnabled is bool
        // Only the server turns the assistant on.
        && (account.aiEnabled == false || account.aiEnabled == resource.data.aiEnabled);
    }

    function isCustomer(customer) {
      return hasOnlyFields(customer, ['name', 'phone', 'birthDay', 'birthMonth', 'birthYear', 'notes', 'createdAt'])
        && isText(customer.name, 80)
        && (customer.phone == null || isPhone(customer.phone))
        && (customer.birthDay == null || isIntegerInRange(customer.birthDay, 1, 31))
        && (customer.birthMonth == null || isIntegerInRange(customer.birthMonth, 1, 12))
        && (customer.birthYear == null || isIntegerInRange(customer.birthYear, 1900, 9999))
        && (customer.notes == null || isText(customer.notes, 4000))
        && isEpochMs(customer.createdAt);
    }

    function isOwnProduct(product) {
      return hasOnlyFields(product, [
          'name', 'brand', 'category', 'priceCents', 'costCents', 'photoKey', 'repurchaseDays'
        ])
        && isText(product.name, 160)
        && (product.brand == null || isText(product.brand, 60))
        && (product.category == null || isText(product.category, 60))
        && isPositiveCents(product.priceCents)
        && (product.costCents == null || isCents(product.costCents))
        && (product.photoKey == null || isDocumentId(product.photoKey))
        && (product.repurchaseDays == null || isRepurchaseDays(product.repurchaseDays));
    }

    // The items of the three lists exceed the limit of 1,000 expressions. saleSchema checks them on write and on pull.
    function isSale(sale) {
      return hasOnlyFields(sale, [
          'kind', 'customerId', 'date', 'method', 'discountCents', 'totalCents', 'orderId', 'lines', 'instalments',
          'payments', 'createdAt'
        ])
        && sale.kind in ['sale', 'openingBalance']
        && isDocumentId(sale.customerId)
        && isCalendarDate(sale.date)
        && sale.method in ['cash', 'pix', 'card', 'credit']
        && isCents(sale.discountCents)
        && isCents(sale.totalCents)
        && isList(sale.lines, 50)
        && isList(sale.instalments, 200)
        && isList(sale.payments, 200)
        && isEpochMs(sale.createdAt);
    }

    function isSaleUpdate(sale) {
      return isSale(sale) && sale.orderId == resource.data.orderId;
    }

    function isStoreItem(item) {
      return hasOnlyFields(item, ['inStore', 'priceOverrideCents', 'repurchaseDaysOverride'])
        && item.inStore is bool
        && (item.priceOverrideCents == null || isPositiveCents(item.priceOverrideCents))
        && (item.repurchaseDaysOverride == null || isRepurchaseDays(item.repurchaseDaysOverride));
    }

    function isNetworkLink(link) {
      return hasOnlyFields(link, ['enabled', 'discountPct'])
        && link.enabled is bool
        && link.discountPct is number && link.discountPct >= 0 && link.discountPct <= 60;
    }

    function isRepurchasePreference(preference) {
      return hasOnlyFields(preference, [
          'customerId', 'productRef', 'intervalDays', 'snoozedSaleId', 'snoozedUntilDate', 'dismissedSaleId',
          'remindedSaleId', 'reminderDates'
        ])
        && isDocumentId(preference.customerId)
        && isDocumentId(preference.productRef)
        && (preference.intervalDays == null || isRepurchaseDays(preference.intervalDays))
        && (preference.snoozedSaleId == null || isDocumentId(preference.snoozedSaleId))
        && (preference.snoozedUntilDate == null || isCalendarDate(preference.snoozedUntilDate))
        && (preference.dismissedSaleId == null || isDocumentId(preference.dismissedSaleId))
        && (preference.remindedSaleId == null || isDocumentId(preference.remindedSaleId))
        && isTextList(preference.reminderDates, 12, 10);
    }

    function isMedia(media) {
      return media.keys().hasOnly(['bytes', 'updatedAt'])
        && media.bytes is bytes && media.bytes.size() > 0 && media.bytes.size() <= 300000;
    }

    function isTombstone(data) {
      return data.get('deleted', false) == true
        && hasOnlyFields(data, ['deleted', 'mergedIntoCustomerId'])
        && (!('mergedIntoCustomerId' in data) || isDocumentId(data.mergedIntoCustomerId));
    }

    function isNotDeleted() {
      return resource == null || !('deleted' in resource.data);
    }

    // Sync. Other phones pull by updatedAt, so it must be the server's time.

    function hasSyncFields(data) {
      return data.updatedAt == request.time && isTextList(data.get('recentMutationIds', []), 20, 200);
    }

    function addSyncFieldNames(fieldNames) {
      return fieldNames.concat(['updatedAt', 'recentMutationIds']);
    }

    function hasOnlyFields(data, fieldNames) {
      return data.keys().hasOnly(addSyncFieldNames(fieldNames));
    }

    function changesOnly(data, fieldNames) {
      return data.diff(resource.data).affectedKeys().hasOnly(addSyncFieldNames(fieldNames));
    }

    // Values

    // The schemas count an emoji as one character, and size() as two, so each code point is replaced first.
    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.replace('.', '_').size() <= maxLength;
    }

    function isIntegerInRange(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    function isList(value, maxCount) {
      return value is list && value.size() <= maxCount;
    }

    // Rules have no loops, so the items are checked together.
    function isTextList(value, maxCount, maxItemLength) {
      return isList(value, maxCount)
        && value.join('').size() <= value.size() * maxItemLength
        && (value.size() == 0 || value.join(',').split(',') == value);
    }

    function isDocumentId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}');
    }

    function isPhone(value) {
      return value is string && value.matches('55[0-9]{10,11}');
    }

    function isCalendarDate(value) {
      return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isCents(value) {
      return isIntegerInRange(value, 0, 999999999);
    }

    function isPositiveCents(value) {
      return isCents(value) && value > 0;
    }

    function isRepurchaseDays(value) {
      return isIntegerInRange(value, 1, 730);
    }

    function isEpochMs(value) {
      return value is int && value >= 0;
    }
  }
}
