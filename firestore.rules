rules_version = '2';

// Whatever is not named here is closed. The only write is a dealer's own preferences.
service cloud.firestore {
  match /databases/{database}/documents {
    // A token outlives a change of rights by up to an hour, so the dealer document decides.
    function me() {
      return get(/databases/$(database)/documents/dealers/$(request.auth.uid)).data;
    }

    function hasSession(dealer) {
      return dealer.active == true
        && request.auth.token.auth_time > dealer.sessionsEndedAtSec
        && request.auth.token.get('email', dealer.email) == dealer.email;
    }

    function isDealer() {
      return request.auth != null && hasSession(me());
    }

    function isAdmin() {
      let dealer = me();
      return hasSession(dealer) && dealer.role == 'admin';
    }

    function isSelf(uid) {
      return isDealer() && request.auth.uid == uid;
    }

    function seesOffice(officeId) {
      let dealer = me();
      return hasSession(dealer) && (dealer.role == 'admin' || officeId in dealer.officeIds);
    }

    // A dealer may learn that a record is gone, or its deletion would look like a loss of rights.
    function seesRecord() {
      let dealer = me();
      return hasSession(dealer)
        && (dealer.role == 'admin'
          || (request.method == 'get' && resource == null)
          || resource.data.officeId in dealer.officeIds);
    }

    // Prices go by claims alone, which halves their reads.
    function seesPrices() {
      return request.auth != null && request.auth.token.get('role', '') in ['viewer', 'dealer', 'admin'];
    }

    // Rules have no loops. Only a list of strings comes back from text unchanged.
    function areSymbols(names) {
      let text = names.join('\n');
      return text.split('\n') == names && text.matches('.{1,32}(\n.{1,32})*');
    }

    function arePreferences(data) {
      let office = data.get('defaultOfficeId', null);
      let favourites = data.get('favourites', []);
      return data.keys().hasOnly(['defaultOfficeId', 'refreshSeconds', 'theme', 'favourites'])
        && (office == null || (office is string && office.size() <= 36))
        && data.get('refreshSeconds', 15) in [5, 15, 30, 60]
        && data.get('theme', 'dark') in ['dark', 'light', 'system']
        && favourites is list
        && favourites.size() <= 200
        && (favourites.size() == 0 || areSymbols(favourites));
    }

    match /preferences/{uid} {
      allow get, delete: if isSelf(uid);
      allow create, update: if isSelf(uid) && arePreferences(request.resource.data);
    }

    match /dealers/{uid} {
      allow get: if isSelf(uid);
      allow read: if isAdmin();
    }

    match /offices/{officeId} {
      allow read: if seesOffice(officeId);
    }

    match /groups/{id} { allow read: if seesRecord(); }
    match /clients/{id} { allow read: if seesRecord(); }
    match /notes/{id} { allow read: if seesRecord(); }
    match /accounts/{id} { allow read: if seesRecord(); }
    match /deletedAccounts/{id} { allow read: if seesRecord(); }
    match /moneyTransactions/{id} { allow read: if seesRecord(); }
    match /positions/{id} { allow read: if seesRecord(); }
    match /logEvents/{id} { allow read: if seesRecord(); }
    match /deliveries/{id} { allow read: if seesRecord(); }
    match /approvals/{id} { allow read: if seesRecord(); }
    match /jobs/{id} { allow read: if seesRecord(); }
    match /auditEntries/{id} { allow read: if seesRecord(); }

    match /quotes/{symbol} { allow read: if seesPrices(); }
    match /quoteCloses/{symbol} { allow read: if seesPrices(); }
    match /market/{table} { allow read: if seesPrices(); }

    match /sources/{name} { allow read: if isDealer(); }
    match /marketHeads/{id} { allow read: if isAdmin(); }
    match /heldEvents/{id} { allow read: if isAdmin(); }
    match /awaited/{id} { allow read: if isAdmin(); }
  }
}
