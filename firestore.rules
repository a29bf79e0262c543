rules_version = '2';

// Access is denied by default, so no client can store an entitlement or an access role.
// The field checks mirror src/types/records.ts, and test/emulator/ruleLimits.test.ts compares them.
service cloud.firestore {
  match /databases/{database}/documents {
    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,63}');
    }

    // A pattern counts code points, as the app does. `size()` counts UTF-16 code units.
    function isName(value) {
      return value is string && value.matches('(?s).{1,60}');
    }

    function isJobTitle(value) {
      return value is string && value.matches('(?s).{1,40}');
    }

    function isTitle(value) {
      return value is string && value.matches('(?s).{1,255}');
    }

    function isMilliseconds(value) {
      return value is int && value >= 0 && value <= 9007199254740991;
    }

    function isBetween(value, minimum, maximum) {
      return value is number && value >= minimum && value <= maximum;
    }

    function isFinite(value) {
      return value is number && value - value == 0;
    }

    function isDate(value) {
      return value is string && value.matches('20[0-9]{2}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function hasDateRange(data) {
      return isDate(data.startDate) && isDate(data.endDate) && data.startDate <= data.endDate;
    }

    function isUnit(value) {
      return value in ['points', 'hours', 'days'];
    }

    function isWorkdayList(value) {
      return value is list && value.size() >= 1 && value.size() <= 7
        && value.hasOnly([1, 2, 3, 4, 5, 6, 7]);
    }

    function isNull(data, field) {
      return data.get(field, null) == null;
    }

    function hasOnlyFields(data, fields) {
      return data.keys().hasOnly(fields.concat(['id', 'updatedAt', 'deleted', 'syncedAt', 'epoch']));
    }

    function isTeam(data) {
      return hasOnlyFields(data, ['name', 'createdAt', 'workdays', 'hoursPerDay', 'pointsPerDay', 'focusPercent'])
        && isName(data.name)
        && isMilliseconds(data.createdAt)
        && isWorkdayList(data.get('workdays', [1]))
        && isBetween(data.get('hoursPerDay', 8), 0.1, 24)
        && (isNull(data, 'pointsPerDay') || (isBetween(data.pointsPerDay, 0, 9999) && data.pointsPerDay > 0))
        && isBetween(data.get('focusPercent', 100), 1, 100);
    }

    // `role` is a job title. No rule reads it, so it grants nothing.
    function isMember(data) {
      return hasOnlyFields(data, ['teamId', 'name', 'role', 'sortIndex', 'personId', 'workdays', 'dayPercent', 'sharePercent'])
        && isId(data.teamId)
        && isName(data.name)
        && isJobTitle(data.role)
        && data.sortIndex is int
        && (isNull(data, 'personId') || isId(data.personId))
        && (isNull(data, 'workdays') || isWorkdayList(data.workdays))
        && isBetween(data.get('dayPercent', 100), 1, 100)
        && isBetween(data.get('sharePercent', 100), 1, 100);
    }

    function isSprint(data) {
      return hasOnlyFields(data, ['teamId', 'name', 'startDate', 'endDate', 'unit', 'archived', 'createdAt', 'calculated'])
        && isId(data.teamId)
        && isName(data.name)
        && hasDateRange(data)
        && isUnit(data.unit)
        && data.archived is bool
        && isMilliseconds(data.createdAt)
        && data.get('calculated', false) is bool;
    }

    function isAllocation(data) {
      return hasOnlyFields(data, ['sprintId', 'memberId', 'capacity', 'plannedLoad', 'calculated'])
        && isId(data.sprintId)
        && isId(data.memberId)
        && isBetween(data.capacity, 0, 9999)
        && isBetween(data.plannedLoad, 0, 9999)
        && (isNull(data, 'calculated') || data.calculated is bool);
    }

    function isTask(data) {
      return hasOnlyFields(data, ['sprintId', 'assigneeId', 'title', 'estimate', 'status', 'unit', 'sortIndex', 'doneOn', 'source', 'key'])
        && (data.sprintId == null || isId(data.sprintId))
        && (data.assigneeId == null || isId(data.assigneeId))
        && isTitle(data.title)
        && isBetween(data.estimate, 0, 9999)
        && data.status in ['todo', 'inProgress', 'done']
        && (isNull(data, 'unit') || isUnit(data.unit))
        && isFinite(data.get('sortIndex', 0))
        && (isNull(data, 'doneOn') || isDate(data.doneOn))
        && (isNull(data, 'source') || isName(data.source))
        && (isNull(data, 'key') || isTitle(data.key));
    }

    function isHoliday(data) {
      return hasOnlyFields(data, ['teamId', 'date', 'name', 'exemptMemberIds'])
        && isId(data.teamId)
        && isDate(data.date)
        && isName(data.name)
        && data.get('exemptMemberIds', []) is list;
    }

    function isTimeOff(data) {
      return hasOnlyFields(data, ['personId', 'startDate', 'endDate', 'halfDay'])
        && isId(data.personId)
        && hasDateRange(data)
        && data.get('halfDay', false) is bool;
    }

    // Rules cannot iterate, so list items are validated by the clients that read them.
    function isSprintResult(data) {
      return hasOnlyFields(data, ['sprintId', 'basis', 'members'])
        && isId(data.sprintId)
        && (data.basis == null || (data.basis is string && data.basis.size() <= 120))
        && data.members is list;
    }

    function isCarriedTask(data) {
      return hasOnlyFields(data, ['sprintId', 'taskId', 'assigneeId', 'estimate', 'status'])
        && isId(data.sprintId)
        && isId(data.taskId)
        && (data.assigneeId == null || isId(data.assigneeId))
        && isBetween(data.estimate, 0, 9999)
        && data.get('status', 'todo') in ['todo', 'inProgress'];
    }

    function isSettings(data) {
      return hasOnlyFields(data, ['defaultUnit', 'theme', 'hideArchived'])
        && isUnit(data.get('defaultUnit', 'points'))
        && data.get('theme', 'system') in ['system', 'light', 'dark']
        && data.get('hideArchived', true) is bool;
    }

    function isStub(data) {
      return hasOnlyFields(data, ['purged', 'parentId', 'personId'])
        && data.purged == true
        && data.deleted == true
        && (data.parentId == null || isId(data.parentId))
        && (!('personId' in data) || isId(data.personId));
    }

    function hasValidFields(collection, id, data) {
      return collection == 'settings' ? id == 'app' && isSettings(data)
        : 'purged' in data ? isStub(data)
        : collection == 'tasks' ? isTask(data)
        : collection == 'allocations' ? isAllocation(data)
        : collection == 'sprints' ? isSprint(data)
        : collection == 'members' ? isMember(data)
        : collection == 'teams' ? isTeam(data)
        : collection == 'holidays' ? isHoliday(data)
        : collection == 'timeOff' ? isTimeOff(data)
        : collection == 'carriedTasks' ? isCarriedTask(data)
        : collection == 'sprintResults' && isSprintResult(data);
    }

    // Mirrors `supersedes` in src/services/sync/merge.ts.
    function supersedes(data, stored) {
      return data.updatedAt > stored.updatedAt
        || (data.updatedAt == stored.updatedAt && 'purged' in data && !('purged' in stored));
    }

    // An identical write is a retry after a lost acknowledgement.
    function canReplace(data, stored) {
      return stored.get('epoch', 0) != data.epoch
        || !isMilliseconds(stored.get('updatedAt', null))
        || supersedes(data, stored)
        || data.diff(stored).affectedKeys().hasOnly(['syncedAt']);
    }

    // Either the epoch rises by one and a cleanup starts, or that cleanup ends.
    // A closed account never reopens.
    function isAccountTransition(data, stored) {
      return data.keys().hasOnly(['epoch', 'cleanupPending', 'closed'])
        && data.epoch is int && data.cleanupPending is bool && data.closed is bool
        && (data.cleanupPending
          ? data.epoch == stored.epoch + 1 && !stored.closed
          : data.epoch == stored.epoch && data.closed == stored.closed);
    }

    match /users/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      function getAccount() {
        let path = /databases/$(database)/documents/users/$(uid);
        return exists(path) ? get(path).data : { 'epoch': 0, 'closed': false };
      }

      allow get: if isOwner();
      allow create, update: if isOwner() && isAccountTransition(request.resource.data, getAccount());

      match /{collection}/{id} {
        function isOwnCollection() {
          return isOwner() && collection in [
            'teams', 'members', 'sprints', 'allocations', 'tasks',
            'holidays', 'timeOff', 'sprintResults', 'carriedTasks', 'settings'
          ];
        }

        function isValidWrite(data, account) {
          return !account.closed
            && data.epoch == account.epoch
            && data.syncedAt == request.time
            && isId(id) && data.get('id', id) == id
            && isMilliseconds(data.updatedAt)
            && data.get('deleted', false) is bool
            && hasValidFields(collection, id, data);
        }

        allow read: if isOwnCollection();
        allow create: if isOwnCollection() && isValidWrite(request.resource.data, getAccount());
        allow update: if isOwnCollection() && isValidWrite(request.resource.data, getAccount())
          && canReplace(request.resource.data, resource.data);
        // Only documents of an earlier epoch. `resource` is null if another device deleted it first.
        allow delete: if isOwnCollection()
          && (resource == null || resource.data.get('epoch', 0) != getAccount().epoch);
      }
    }
  }
}
