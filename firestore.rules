rules_version = '2';

// Whatever is not allowed here is denied. Shared records change only through the Cloud Functions;
// a client writes two fields in all, each on a document that it owns.
service cloud.firestore {
  match /databases/{database}/documents {
    function record(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    // A token outlives a dismissal or a new password by up to an hour, so the live user decides.
    function admitted(user) {
      return user.active && request.auth.token.auth_time * 1000 >= user.get('signInsFrom', 0);
    }
    function member() {
      let user = record('users', request.auth.uid);
      return request.auth != null
        && resource.data.companyId == request.auth.token.companyId
        && admitted(user)
        && user.companyId == request.auth.token.companyId
        && user.profileId == request.auth.token.profileId;
    }

    function holds(permissions) {
      return record('profiles', request.auth.token.profileId).permissions.hasAny(permissions);
    }

    function mine(field) {
      return resource.data[field] == request.auth.uid;
    }

    function changesOnly(field) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly([field]);
    }

    function readsPlaces() {
      return holds(['asset.lookup', 'asset.read', 'request.create', 'place.manage', 'user.manage', 'kpi.view']);
    }

    function readsOrder(orderId) {
      return holds(['order.readAll'])
        || (holds(['order.work']) && record('orders', orderId).assigneeId == request.auth.uid);
    }

    // People

    match /companies/{id} {
      allow get: if member();
    }

    match /users/{id} {
      // Whatever their token claims, so that a user hears of a new profile and renews it.
      allow get: if request.auth.uid == id && admitted(resource.data);
      allow read: if member() && holds(['user.manage']);
    }

    match /colleagues/{id} {
      allow read: if member();
    }

    match /profiles/{id} {
      allow get: if member() && id == request.auth.token.profileId;
      allow read: if member() && holds(['user.manage', 'profile.manage', 'order.schedule', 'order.readAll']);
    }

    match /invitations/{id} {
      allow read: if member() && holds(['user.manage']);
    }

    // Equipment

    match /departments/{id} {
      allow read: if member() && readsPlaces();
    }

    match /locations/{id} {
      allow read: if member() && readsPlaces();
    }

    match /assetCards/{id} {
      allow read: if member() && holds(['asset.lookup', 'asset.read']);
    }

    match /assets/{id} {
      allow read: if member() && holds(['asset.read']);
    }

    match /transfers/{id} {
      allow read: if member() && holds(['asset.read']);
    }

    match /downtimes/{id} {
      allow read: if member() && holds(['asset.read']);
    }

    // Work

    match /requests/{id} {
      allow read: if member() && (mine('createdBy') || holds(['request.decide', 'order.readAll']));
    }

    match /orders/{orderId} {
      allow read: if member() && (holds(['order.readAll']) || (holds(['order.work']) && mine('assigneeId')));

      match /events/{id} {
        allow read: if member() && readsOrder(orderId);
      }
    }

    match /orderSummaries/{id} {
      allow read: if member() && holds(['asset.read', 'order.readAll']);
    }

    match /plans/{id} {
      allow read: if member() && holds(['plan.manage', 'order.readAll']);
    }

    match /attachments/{id} {
      // A request's files also show on the order that it became.
      function readsRequest(requestId) {
        return holds(['request.decide', 'order.readAll'])
          || record('requests', requestId).createdBy == request.auth.uid
          || readsOrder(record('requests', requestId).orderId);
      }

      allow read: if member() && (
        mine('createdBy')
        || (resource.data.ownerType == 'asset' && holds(['asset.read']))
        || (resource.data.ownerType == 'order' && readsOrder(resource.data.ownerId))
        || (resource.data.ownerType == 'request' && readsRequest(resource.data.ownerId))
      );
      allow update: if member() && mine('createdBy') && changesOnly('uploadState')
        && request.resource.data.uploadState in ['pending', 'uploaded', 'failed']
        && (resource.data.uploadState != 'uploaded' || request.resource.data.uploadState == 'uploaded');
    }

    // Stock

    match /stockItems/{id} {
      allow read: if member() && holds(['stock.read']);
    }

    match /stockMoves/{id} {
      allow read: if member() && holds(['stock.manage', 'consumption.read']);
    }

    match /partRequests/{id} {
      allow read: if member()
        && (mine('requestedBy') || holds(['part.issue', 'order.readAll']) || readsOrder(resource.data.orderId));
    }

    match /consumptions/{id} {
      allow read: if member() && holds(['consumption.read']);
    }

    // Private to one user, from admins too

    match /notifications/{id} {
      allow read: if member() && mine('userId');
      allow update: if member() && mine('userId') && changesOnly('read') && request.resource.data.read is bool;
    }

    match /chatMessages/{id} {
      allow read: if member() && mine('userId');
    }

    match /supportThreads/{id} {
      allow read: if member() && (mine('userId') || holds(['support.reply']));
    }

    match /supportMessages/{id} {
      allow read: if member() && (mine('userId') || holds(['support.reply']));
    }
  }
}
