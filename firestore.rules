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

      function isStudentOwner() {
        return isOwner() && request.auth.token.get('student', false) == true;
      }

      // Deleting the backup increments its generation, which is 0 while the document is absent.
      match /backup/state {
        allow get: if isOwner();
        allow create: if isStudentOwner() && request.resource.data == {'generation': 1};
        allow update: if isStudentOwner()
          && request.resource.data == {'generation': resource.data.generation + 1};
      }

      function getGeneration() {
        let statePath = /databases/$(database)/documents/users/$(userId)/backup/state;
        return exists(statePath) ? get(statePath).data.generation : 0;
      }

      // The logbook backup. A deleted record is a document whose `fields` is null.
      match /{collectionName}/{documentId} {
        allow read: if isOwner() && isLogbookCollection(collectionName);
        allow create, update: if isStudentOwner()
          && isLogbookCollection(collectionName)
          && isValidDocument(collectionName, request.resource.data)
          && request.resource.data.generation == getGeneration()
          && (resource == null || canReplace(request.resource.data, resource.data));
        allow delete: if isStudentOwner()
          && isLogbookCollection(collectionName)
          && (resource == null || resource.data.generation < getGeneration());
      }
    }

    function isLogbookCollection(collectionName) {
      return collectionName in [
        'agroReports', 'checklistRuns', 'checklistTemplates', 'drones', 'flightPhotos', 'flights',
        'logImports', 'pilotProfiles', 'riskAssessments', 'savedSites'
      ];
    }

    // Last write wins, and the checksum breaks a tie. An older app cannot drop a newer one's fields.
    function canReplace(next, previous) {
      return next.generation > previous.generation
        || (next.schemaVersion >= previous.schemaVersion
          && (next.updatedAt > previous.updatedAt
            || (next.updatedAt == previous.updatedAt && next.checksum >= previous.checksum)));
    }

    function isInstant(value) {
      return value is string && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9:]{8}[.][0-9]{3}Z');
    }

    function isNullableNumber(value) {
      return value == null || value is number;
    }

    function isValidDocument(collectionName, data) {
      return data.keys().hasOnly(
          ['checksum', 'fields', 'generation', 'schemaVersion', 'updatedAt', 'writtenAt'])
        && data.schemaVersion is int && data.schemaVersion >= 1
        && isInstant(data.updatedAt)
        && data.writtenAt == request.time
        && data.checksum is int
        && (data.fields == null
          ? data.checksum == -1
          : data.checksum >= 0 && hasValidFields(collectionName, data.fields));
    }

    // Further fields are allowed, so that a release can add one. The app validates every field.
    function hasValidFields(collectionName, fields) {
      return fields is map && fields.size() <= 50 && !('deleted' in fields) && (
        (collectionName == 'flights' && isValidFlight(fields))
        || (collectionName == 'flightPhotos' && isValidPhoto(fields))
        || (collectionName == 'drones' && isValidDrone(fields))
        || (collectionName == 'checklistRuns' && isValidChecklistRun(fields))
        || (collectionName == 'checklistTemplates' && isValidChecklistTemplate(fields))
        || (collectionName == 'riskAssessments' && isValidAssessment(fields))
        || (collectionName == 'logImports' && isValidLogImport(fields))
        || (collectionName == 'agroReports' && isValidAgroReport(fields))
        || (collectionName == 'savedSites' && isValidSite(fields))
        || (collectionName == 'pilotProfiles' && isValidProfile(fields)));
    }

    function isValidFlight(flight) {
      return flight.status == 'completed' && flight.droneId is string
        && isInstant(flight.startAt) && isInstant(flight.endAt) && flight.endAt >= flight.startAt
        && flight.durationMin is int && flight.durationMin >= 0
        && isNullableNumber(flight.lat) && isNullableNumber(flight.lon)
        && flight.placeName is string && flight.timeZone is string && flight.remarks is string
        && flight.operationType in ['open', 'specific', 'agro', 'training']
        && flight.batteries is int && flight.checklistRunIds is list;
    }

    function isValidPhoto(photo) {
      return photo.flightId is string && photo.localUri.matches('photos/[-_0-9A-Za-z]+[.]jpg')
        && (photo.remoteUrl == null || photo.remoteUrl is string) && isInstant(photo.takenAt);
    }

    function isValidDrone(drone) {
      return drone.name is string && drone.model is string && drone.weightG is int
        && drone.maxWindKmh is int && drone.maxGustKmh is int
        && drone.minTempC is int && drone.maxTempC is int
        && drone.rainOk is bool && drone.archived is bool && isInstant(drone.createdAt);
    }

    function isValidChecklistRun(run) {
      return run.templateId is string && run.phase in ['pre', 'post']
        && run.items is list && run.checked is list
        && (run.completedAt == null || isInstant(run.completedAt));
    }

    function isValidChecklistTemplate(template) {
      return template.name is string && template.phase in ['pre', 'post'] && template.items is list;
    }

    function isValidAssessment(assessment) {
      return assessment.kind in ['matrix', 'sora'] && assessment.name is string
        && assessment.hazards is list && isInstant(assessment.createdAt)
        && assessment.sail in [null, 'I', 'II', 'III', 'IV', 'V', 'VI'];
    }

    function isValidLogImport(log) {
      return log.flightId is string && log.fileName is string && isInstant(log.importedAt)
        && log.durationS is number && log.outline is list && log.outline.size() <= 128;
    }

    function isValidAgroReport(report) {
      return report.flightId is string && report.grower is string && report.crop is string
        && report.product is string && report.plots is list && report.plots.size() > 0
        && isNullableNumber(report.windKmh) && isNullableNumber(report.tempC);
    }

    function isValidSite(site) {
      return site.name is string && site.lat is number && site.lon is number;
    }

    function isValidProfile(profile) {
      return profile.name is string && profile.operatorNumber is string
        && profile.certificateNumber is string && profile.priorFlightMin is int;
    }
  }
}
