rules_version = '2';

// Written by `npm run rules` from src/survey/records and functions/tools/rules. Do not edit.
// Whatever is not allowed here is denied: every delete, and every write of a role or an invite.
service cloud.firestore {
  match /databases/{database}/documents {
    function uid() { return request.auth.uid; }
    function sent() { return request.resource.data; }
    function isCertified() {
      return request.auth != null && request.auth.token.get('certified', false) == true;
    }

    function isText(value, max) { return value is string && value.size() <= max; }
    function isMap(value, max) { return value is map && value.size() <= max; }
    function isList(value, max) { return value is list && value.size() <= max; }
    function isId(value) { return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}'); }
    function isDecimal(value) { return value.matches('-?[0-9]{1,32}([.][0-9]{1,64})?'); }

    function onlyRenames(field, max) {
      return sent().diff(resource.data).affectedKeys().hasOnly([field])
        && isText(sent()[field], max)
        && sent()[field].trim() != '';
    }

    function hasOnly(d, fields) {
      return d.keys().removeAll(fields).hasOnly([
        'id', 'projectId', 'createdBy', 'createdAt', 'updatedBy', 'updatedAt', 'deleted',
        'rev', 'ops', 'formatVersion', 'syncedAt'
      ]);
    }

    function isSignedByCaller(d) {
      return d.createdBy == uid()
        && d.updatedBy == uid()
        && d.ops[0].split(':')[0] == uid()
        && d.ops[0].size() <= 200
        && d.rev is int
        && d.updatedAt is int
        && d.deleted is bool
        && d.formatVersion == 1
        && d.syncedAt == request.time;
    }

    // A compare-and-set: a write that is repeated, late or based on another revision is refused.
    function isNextRevision(d, stored) {
      let kept = stored.ops.size() < 20 ? stored.ops : stored.ops[0:19];
      return isSignedByCaller(d)
        && d.rev == stored.rev + 1
        && d.ops == [d.ops[0]].concat(kept)
        && !(d.ops[0] in stored.ops)
        && !d.diff(stored).affectedKeys().hasAny([
          'id', 'projectId', 'jobId', 'createdBy', 'createdAt'
        ]);
    }

    match /users/{userId} {
      allow get: if request.auth != null && uid() == userId;
      allow update: if request.auth != null && uid() == userId && onlyRenames('displayName', 60);
    }

    match /projects/{projectId} {
      allow read: if isCertified() && uid() in resource.data.memberIds;
      allow update: if isMember() && uid() == resource.data.ownerId && onlyRenames('name', 80);

      function isMember() {
        return isCertified()
          && get(/databases/$(database)/documents/projects/$(projectId)/members/$(uid()))
            .data.active == true;
      }

      function isFirstRevision(d, id) {
        return isSignedByCaller(d)
          && d.id == id
          && isId(id)
          && d.projectId == projectId
          && d.createdAt is int
          && d.rev == 1
          && isList(d.ops, 1);
      }

      match /members/{userId} {
        allow read: if isMember();
      }

      match /files/{fileId}/chunks/{index} {
        allow read: if isMember();
        allow create: if isMember()
          && index.matches('0|[1-9][0-9]*')
          && int(index) < 256
          && sent().keys().hasOnly(['createdBy', 'bytes'])
          && sent().createdBy == uid()
          && sent().bytes is bytes
          && sent().bytes.size() <= 263168;
      }

      match /acceptedFindings/{id} {
        allow read: if isMember();
        allow create: if isMember() && isFirstRevision(sent(), id) && isValid(sent());
        allow update: if isMember() && isNextRevision(sent(), resource.data) && isValid(sent());

        function isValid(d) {
          return hasOnly(d, [
              'jobId', 'subjectId', 'reasons', 'note'
            ])
            && isId(d.jobId)
            && isId(d.subjectId)
            && isList(d.reasons, 32)
            && isText(d.note, 300);
        }
      }

      match /alignments/{id} {
        allow read: if isMember();
        allow create: if isMember() && isFirstRevision(sent(), id) && isValid(sent());
        allow update: if isMember() && isNextRevision(sent(), resource.data) && isValid(sent());

        function isValid(d) {
          return hasOnly(d, [
              'jobId', 'name', 'crsId', 'elements', 'profile', 'crossFalls', 'equations', 'ips'
            ])
            && isId(d.jobId)
            && isText(d.name, 140)
            && (d.get('crsId', null) == null || isText(d.crsId, 160))
            && isList(d.elements, 1500)
            && isList(d.profile, 2000)
            && isList(d.crossFalls, 500)
            && isList(d.equations, 100)
            && (d.get('ips', null) == null || isList(d.ips, 500));
        }
      }

      match /codeLists/{id} {
        allow read: if isMember();
        allow create: if isMember() && isFirstRevision(sent(), id) && isValid(sent());
        allow update: if isMember() && isNextRevision(sent(), resource.data) && isValid(sent());

        function isValid(d) {
          return hasOnly(d, [
              'codes'
            ])
            && isList(d.codes, 1000);
        }
      }

      match /drawings/{id} {
        allow read: if isMember();
        allow create: if isMember() && isFirstRevision(sent(), id) && isValid(sent());
        allow update: if isMember() && isNextRevision(sent(), resource.data) && isValid(sent());

        function isValid(d) {
          return hasOnly(d, [
              'jobId', 'name', 'fileId', 'crsId', 'count'
            ])
            && isId(d.jobId)
            && isText(d.name, 120)
            && isId(d.fileId)
            && (d.get('crsId', null) == null || isText(d.crsId, 160))
            && d.count is int;
        }
      }

      match /files/{id} {
        allow read: if isMember();
        allow create: if isMember() && isFirstRevision(sent(), id) && isValid(sent());

        function isValid(d) {
          return hasOnly(d, [
              'name', 'size', 'sha256'
            ])
            && isText(d.name, 255)
            && d.size is int
            && isId(d.sha256);
        }
      }

      match /frames/{id} {
        allow read: if isMember();
        allow create: if isMember() && isFirstRevision(sent(), id) && isValid(sent());

        function isValid(d) {
          return hasOnly(d, [
              'jobId', 'crsId', 'geoidKind', 'geoidFileId', 'localizationId', 'localization',
              'previousId', 'reason', 'retagged'
            ])
            && isId(d.jobId)
            && isText(d.crsId, 100)
            && d.geoidKind in ['national', 'user', 'none']
            && (d.get('geoidFileId', null) == null || isId(d.geoidFileId))
            && (d.get('localizationId', null) == null || isId(d.localizationId))
            && (d.get('localization', null) == null || isMap(d.localization, 8))
            && (d.get('previousId', null) == null || isId(d.previousId))
            && d.reason in ['created', 'edited', 'localized', 'recalculated']
            && (d.get('retagged', null) == null || isList(d.retagged, 20000));
        }
      }

      match /geoidFiles/{id} {
        allow read: if isMember();
        allow create: if isMember() && isFirstRevision(sent(), id) && isValid(sent());
        allow update: if isMember() && isNextRevision(sent(), resource.data) && isValid(sent());

        function isValid(d) {
          return hasOnly(d, [
              'name', 'kind', 'format', 'bounds', 'spacing', 'lonSpacing', 'rows', 'columns',
              'sha256', 'storagePath'
            ])
            && isText(d.name, 100)
            && d.kind in ['national', 'user']
            && d.format in ['grid-ascii', 'grid-binary']
            && isMap(d.bounds, 4)
            && isDecimal(d.spacing)
            && isDecimal(d.lonSpacing)
            && d.rows is int
            && d.columns is int
            && isText(d.sha256, 64)
            && isId(d.storagePath);
        }
      }

      match /jobs/{id} {
        allow read: if isMember();
        allow create: if isMember() && isFirstRevision(sent(), id) && isValid(sent());
        allow update: if isMember() && isNextRevision(sent(), resource.data) && isValid(sent());

        function isValid(d) {
          return hasOnly(d, [
              'name', 'frameId', 'crsId', 'geoidKind', 'geoidFileId', 'localizationId',
              'localization', 'antennaHeightM', 'hTolM', 'vTolM', 'stakeTolM', 'ruleProfile',
              'ruleLimits'
            ])
            && isText(d.name, 100)
            && isId(d.frameId)
            && isText(d.crsId, 100)
            && d.geoidKind in ['national', 'user', 'none']
            && (d.get('geoidFileId', null) == null || isId(d.geoidFileId))
            && (d.get('localizationId', null) == null || isId(d.localizationId))
            && (d.get('localization', null) == null || isMap(d.localization, 8))
            && isDecimal(d.antennaHeightM)
            && isDecimal(d.hTolM)
            && isDecimal(d.vTolM)
            && isDecimal(d.stakeTolM)
            && (d.get('ruleProfile', null) == null || isText(d.ruleProfile, 32))
            && (d.get('ruleLimits', null) == null || isMap(d.ruleLimits, 16));
        }
      }

      match /pointHistory/{id} {
        allow read: if isMember();
        allow create: if isMember() && isFirstRevision(sent(), id) && isValid(sent());

        function isValid(d) {
          return hasOnly(d, [
              'jobId', 'pointId', 'version', 'cause'
            ])
            && isId(d.jobId)
            && isId(d.pointId)
            && isMap(d.version, 64)
            && d.cause in ['edit', 'conflict'];
        }
      }

      match /points/{id} {
        allow read: if isMember();
        allow create: if isMember() && isFirstRevision(sent(), id) && isValid(sent());
        allow update: if isMember() && isNextRevision(sent(), resource.data) && isValid(sent());

        function isValid(d) {
          return hasOnly(d, [
              'jobId', 'name', 'code', 'note', 'kind', 'solution', 'hPrecM', 'vPrecM', 'epochs',
              'observation', 'repeats', 'useMean', 'shift', 'n', 'e', 'h', 'elev', 'lat', 'lon',
              'noElev', 'frameTag', 'station', 'offset', 'section', 'line', 'check', 'answers',
              'importId'
            ])
            && isId(d.jobId)
            && isText(d.name, 64)
            && isText(d.code, 128)
            && (d.get('note', null) == null || isText(d.note, 1000))
            && d.kind in ['topo', 'xsection', 'staked', 'control', 'reference', 'check']
            && d.solution in ['fixed', 'float', 'dgps', 'single', 'ts', 'keyed']
            && (d.get('hPrecM', null) == null || isDecimal(d.hPrecM))
            && (d.get('vPrecM', null) == null || isDecimal(d.vPrecM))
            && (d.get('epochs', null) == null || d.epochs is int)
            && isMap(d.observation, 32)
            && (d.get('repeats', null) == null || isList(d.repeats, 19))
            && (d.get('useMean', null) == null || d.useMean is bool)
            && (d.get('shift', null) == null || isMap(d.shift, 3))
            && (d.get('n', null) == null || isDecimal(d.n))
            && (d.get('e', null) == null || isDecimal(d.e))
            && (d.get('h', null) == null || isDecimal(d.h))
            && (d.get('elev', null) == null || isDecimal(d.elev))
            && (d.get('lat', null) == null || isDecimal(d.lat))
            && (d.get('lon', null) == null || isDecimal(d.lon))
            && (d.get('noElev', null) == null || isText(d.noElev, 32))
            && isText(d.frameTag, 160)
            && (d.get('station', null) == null || isDecimal(d.station))
            && (d.get('offset', null) == null || isDecimal(d.offset))
            && (d.get('section', null) == null || isMap(d.section, 8))
            && (d.get('line', null) == null || isMap(d.line, 8))
            && (d.get('check', null) == null || isMap(d.check, 16))
            && (d.get('answers', null) == null || isMap(d.answers, 8))
            && (d.get('importId', null) == null || isId(d.importId));
        }
      }

      match /rawObservations/{id} {
        allow read: if isMember();
        allow create: if isMember() && isFirstRevision(sent(), id) && isValid(sent());

        function isValid(d) {
          return hasOnly(d, [
              'jobId', 'pointId', 'nmea', 'receivedAt'
            ])
            && isId(d.jobId)
            && (d.get('pointId', null) == null || isId(d.pointId))
            && isText(d.nmea, 400000)
            && d.receivedAt is int;
        }
      }

      match /recalculations/{id} {
        allow read: if isMember();
      }

      match /referenceSets/{id} {
        allow read: if isMember();
        allow create: if isMember() && isFirstRevision(sent(), id) && isValid(sent());
        allow update: if isMember() && isNextRevision(sent(), resource.data) && isValid(sent());

        function isValid(d) {
          return hasOnly(d, [
              'name', 'kind', 'fileId', 'crsId', 'count'
            ])
            && isText(d.name, 120)
            && d.kind in ['points', 'drawing']
            && isId(d.fileId)
            && (d.get('crsId', null) == null || isText(d.crsId, 160))
            && (d.get('count', null) == null || d.count is int);
        }
      }

      match /reports/{id} {
        allow read: if isMember();
      }

      match /setups/{id} {
        allow read: if isMember();
        allow create: if isMember() && isFirstRevision(sent(), id) && isValid(sent());
        allow update: if isMember() && isNextRevision(sent(), resource.data) && isValid(sent());

        function isValid(d) {
          return hasOnly(d, [
              'jobId', 'name', 'method', 'instrumentHeightM', 'station', 'sights', 'azimuth',
              'fixedScale', 'scaleCrsId', 'checks', 'instrument', 'importId'
            ])
            && isId(d.jobId)
            && isText(d.name, 64)
            && d.method in ['known', 'resection']
            && isDecimal(d.instrumentHeightM)
            && (d.get('station', null) == null || isMap(d.station, 6))
            && isList(d.sights, 16)
            && (d.get('azimuth', null) == null || isMap(d.azimuth, 4))
            && (d.get('fixedScale', null) == null || isDecimal(d.fixedScale))
            && (d.get('scaleCrsId', null) == null || isText(d.scaleCrsId, 100))
            && (d.get('checks', null) == null || isList(d.checks, 20))
            && (d.get('instrument', null) == null || isText(d.instrument, 64))
            && (d.get('importId', null) == null || isId(d.importId));
        }
      }

      match /stakeRecords/{id} {
        allow read: if isMember();
        allow create: if isMember() && isFirstRevision(sent(), id) && isValid(sent());
        allow update: if isMember() && isNextRevision(sent(), resource.data) && isValid(sent());

        function isValid(d) {
          return hasOnly(d, [
              'jobId', 'targetId', 'targetName', 'design', 'pointId', 'kind', 'line', 'dN', 'dE',
              'dH', 'withinTol'
            ])
            && isId(d.jobId)
            && isText(d.targetId, 200)
            && isText(d.targetName, 280)
            && isMap(d.design, 4)
            && isId(d.pointId)
            && d.kind in ['point', 'line', 'road']
            && (d.get('line', null) == null || isMap(d.line, 4))
            && isDecimal(d.dN)
            && isDecimal(d.dE)
            && (d.get('dH', null) == null || isDecimal(d.dH))
            && d.withinTol is bool;
        }
      }

      match /stakeTargets/{id} {
        allow read: if isMember();
        allow create: if isMember() && isFirstRevision(sent(), id) && isValid(sent());
        allow update: if isMember() && isNextRevision(sent(), resource.data) && isValid(sent());

        function isValid(d) {
          return hasOnly(d, [
              'jobId', 'targetId', 'targetName', 'design'
            ])
            && isId(d.jobId)
            && isText(d.targetId, 200)
            && isText(d.targetName, 280)
            && isMap(d.design, 4);
        }
      }
    }
  }
}
