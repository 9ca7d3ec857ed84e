rules_version = '2';

// A path that no rule matches is denied. That covers campusTokens and signInAttempts, which only
// the functions access, through the Admin SDK.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{userId} {
      function isOwner() {
        return request.auth != null && request.auth.uid == userId;
      }

      // The profile, with its role and entitlements, is written only by the server.
      allow get: if isOwner();

      // Campus content, with progress and certificates, is written only by the server.
      match /{collectionName}/{documentId} {
        allow read: if isOwner() && collectionName in ['courses', 'lessons', 'certificates'];
      }
    }
  }
}
