rules_version = '2';

// The scheduled refresh owns every document, and its Admin SDK bypasses these rules.
// Clients only read the catalog: whatever isn't allowed here is closed.
service cloud.firestore {
  match /databases/{database}/documents {
    // Not `list`: one query would download, and bill, the whole country.
    match /aedTiles/{tileId} {
      allow get: if true;
    }

    match /products/{productId} {
      allow get, list: if true;
    }
  }
}
