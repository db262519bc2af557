openapi: 3.0.3
info:
  title: Nangan API
  version: 1.0.0
  description: |
    JSON in camelCase with RFC 3339 UTC times. String lengths count Unicode code points.

    An operation needs the bearer token of a fully onboarded account, unless it has `security: []`
    (public) or `x-onboarding: true` (any session). Every such operation other than a GET counts
    towards the account's write limit (`rate_limited`), unless it has `x-rate-limit-exempt: true`.

    Socket.IO is served at `/socket.io/`, WebSocket transport only, with the token in the
    handshake's `auth.token`. Every `RoomChange` and `UserChange` is emitted under the event name
    in its `type`. A `Notification` is emitted as `notification`, and the client acknowledges it.

    The other socket events are below. A client that requests an acknowledgement gets `{result}`,
    `{}` when the table names no result, or `{error}` with an `Error`. `CallSession` has the rules
    of calls.

    | Client emits | Payload | Result |
    |---|---|---|
    | `call:invite` | `CallInviteRequest` | `CallSession` |
    | `call:join` | `CallRequest` | `CallSession` |
    | `call:end` | `CallRequest` | |
    | `call:mute` | `CallMuteRequest` | |
    | `call:signal` | `CallSignal` | |
    | `call:sync` | `{}` | `CallSyncResult` |
    | `typing:start` | `TypingRequest` | |

    | Server emits | Payload | To |
    |---|---|---|
    | `call:invite` | `CallSession` | Each device that must ring |
    | `call:join` | `CallSession` | Each participating device, after any change of the call |
    | `call:end` | `CallSession` with `endReason` | Each device that stops ringing or participating |
    | `call:signal` | `CallSignal` | The device of `toPeerId` |
    | `typing:update` | `TypingUpdate` | The room's members |
    | `read:update` | `ReadMarkerList` | The room's members |

    Text ranges (`start`, `length`) count UTF-16 code units. An optional array is absent when it is
    empty, and an optional boolean when it is false.
security:
  - session: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Answers 200 when the database answers.
      security: []
      responses:
        '200': { description: The server is ready. }
        default: { $ref: '#/components/responses/Error' }

  /auth/signup:
    post:
      operationId: signUp
      summary: Creates an account and a session, and mails the verification link.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignUpRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/login:
    post:
      operationId: signIn
      summary: Creates a session for a new device. A suspended account gets 403 `account_suspended`.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: signOut
      x-rate-limit-exempt: true
      summary: Revokes the caller's session and closes its socket.
      x-onboarding: true
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify-email:
    post:
      operationId: verifyEmail
      summary: Consumes a verification token.
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/VerifyEmailRequest' } }
      responses:
        '204': { description: The email is verified. }
        default: { $ref: '#/components/responses/Error' }
  /auth/resend:
    post:
      operationId: resendVerification
      summary: Mails a new verification link, at most once in 60 seconds.
      x-onboarding: true
      responses:
        '204': { description: The mail is sent. }
        default: { $ref: '#/components/responses/Error' }
  /auth/phone/start:
    post:
      operationId: startPhoneLink
      summary: Texts a 6-digit code. Needs a verified email and a number that no other account has.
      x-onboarding: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PhoneNumber' } } }
      responses:
        '200':
          description: The number in E.164 form.
          content: { application/json: { schema: { $ref: '#/components/schemas/PhoneNumber' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/phone/confirm:
    post:
      operationId: confirmPhoneLink
      summary: Links the number to which the code was sent.
      x-onboarding: true
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ConfirmPhoneRequest' } }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
  /auth/recover:
    post:
      operationId: startRecovery
      summary: Mails a reset link. Answers the same for known and unknown emails.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RecoverRequest' } } }
      responses:
        '204': { description: The request is accepted. }
        default: { $ref: '#/components/responses/Error' }
  /auth/reset-password:
    post:
      operationId: resetPassword
      summary: Consumes a reset token, verifies the email and signs out every device.
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ResetPasswordRequest' } }
      responses:
        '204': { description: The password is changed. }
        default: { $ref: '#/components/responses/Error' }

  /me:
    get:
      operationId: getMe
      x-onboarding: true
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateMe
      summary: Sets the given fields.
      x-onboarding: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateMeRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
  /me/changes:
    get:
      operationId: listUserChanges
      summary: Returns the caller's changes after a sequence number, oldest first.
      parameters:
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page of changes.
          content:
            application/json: { schema: { $ref: '#/components/schemas/UserChangePage' } }
        default: { $ref: '#/components/responses/Error' }
  /me/push-token:
    put:
      operationId: setPushToken
      summary: Stores the calling device's token for the push relay. An empty token removes it.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PushTokenRequest' } }
      responses:
        '204': { description: The token is stored. }
        default: { $ref: '#/components/responses/Error' }
  /devices:
    get:
      operationId: listDevices
      responses:
        '200':
          description: The caller's signed-in devices.
          content: { application/json: { schema: { $ref: '#/components/schemas/DeviceList' } } }
        default: { $ref: '#/components/responses/Error' }
  /devices/{deviceId}:
    delete:
      operationId: revokeDevice
      x-rate-limit-exempt: true # A stolen device must not be able to prevent its own revocation.
      summary: Signs out one of the caller's devices and closes its socket.
      parameters:
        - { name: deviceId, in: path, required: true, schema: { type: string } }
      responses:
        '204': { description: The device is signed out. }
        default: { $ref: '#/components/responses/Error' }

  /contacts:
    get:
      operationId: listContacts
      responses:
        '200':
          description: The caller's contacts.
          content: { application/json: { schema: { $ref: '#/components/schemas/ContactList' } } }
        default: { $ref: '#/components/responses/Error' }
  /contacts/lookup:
    post:
      operationId: lookUpContact
      summary: Finds the account that has exactly this phone number.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PhoneNumber' } } }
      responses:
        '200': { $ref: '#/components/responses/Profile' }
        default: { $ref: '#/components/responses/Error' }
  /contacts/{userId}:
    parameters:
      - $ref: '#/components/parameters/UserId'
    put:
      operationId: addContact
      responses:
        '200': { $ref: '#/components/responses/Profile' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeContact
      responses:
        '204': { description: The user is not a contact. }
        default: { $ref: '#/components/responses/Error' }

  /rooms:
    get:
      operationId: listRooms
      responses:
        '200':
          description: The caller's rooms, most recent activity first.
          content: { application/json: { schema: { $ref: '#/components/schemas/RoomList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createRoom
      summary: Creates a group, or returns the one direct room of a pair.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateRoomRequest' } }
      responses:
        '200': { $ref: '#/components/responses/Room' }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}:
    parameters:
      - $ref: '#/components/parameters/RoomId'
    get:
      operationId: getRoom
      responses:
        '200': { $ref: '#/components/responses/Room' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateRoom
      summary: Renames a group. Admins only.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/UpdateRoomRequest' } }
      responses:
        '204': { description: The group is updated. }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/mute:
    put:
      operationId: setRoomMuted
      parameters:
        - $ref: '#/components/parameters/RoomId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MuteRequest' } } }
      responses:
        '204': { description: The setting is stored. }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/read-marker:
    put:
      operationId: setReadMarker
      summary: Marks messages up to `seq` as read. The marker never moves back.
      parameters:
        - $ref: '#/components/parameters/RoomId'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ReadMarkerRequest' } }
      responses:
        '204': { description: The marker is stored. }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/members:
    parameters:
      - $ref: '#/components/parameters/RoomId'
    get:
      operationId: listMembers
      responses:
        '200':
          description: The members, longest-standing first.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: addMembers
      summary: Adds users to a group, skipping those already in it. Admins only.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AddMembersRequest' } }
      responses:
        '204': { description: The users are members. }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/members/{userId}:
    parameters:
      - $ref: '#/components/parameters/RoomId'
      - $ref: '#/components/parameters/UserId'
    patch:
      operationId: setMemberRole
      summary: Promotes or demotes a group member. Admins only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RoleRequest' } } }
      responses:
        '204': { description: The role is stored. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeMember
      summary: Leaves a group, or, for an admin, removes another member.
      description: Removing another member also invalidates the group's invite code.
      responses:
        '204': { description: The user is no longer a member. }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/messages:
    parameters:
      - $ref: '#/components/parameters/RoomId'
    get:
      operationId: listMessages
      summary: Returns one page of history, oldest first, without the caller's hidden messages.
      description: Give at most one of `before`, `after` and `around`. None gives the newest page.
      parameters:
        - name: before
          in: query
          description: Returns the newest messages with a lower `seq`.
          schema: { type: integer, format: int64, minimum: 1 }
        - name: after
          in: query
          description: Returns the oldest messages with a higher `seq`.
          schema: { type: integer, format: int64, minimum: 0 }
        - name: around
          in: query
          description: Returns up to half a page below this `seq`, and the rest from it upwards.
          schema: { type: integer, format: int64, minimum: 1 }
        - name: limit
          in: query
          description: 50 when omitted.
          schema: { type: integer, minimum: 1, maximum: 250 }
      responses:
        '200':
          description: One page of history.
          content: { application/json: { schema: { $ref: '#/components/schemas/MessagePage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: sendMessage
      summary: Stores a message. Repeating a `clientMessageId` returns the stored message.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/SendMessageRequest' } }
      responses:
        '200': { $ref: '#/components/responses/Message' }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/changes:
    get:
      operationId: listRoomChanges
      summary: Returns a room's changes after a sequence number, oldest first.
      parameters:
        - $ref: '#/components/parameters/RoomId'
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page of changes.
          content:
            application/json: { schema: { $ref: '#/components/schemas/RoomChangePage' } }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/pin:
    parameters:
      - $ref: '#/components/parameters/RoomId'
    put:
      operationId: pinMessage
      summary: Replaces the room's pin. Admins only; both members of a direct room are admins.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PinRequest' } }
      responses:
        '204': { description: The message is pinned. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unpinMessage
      summary: Removes the room's pin. Admins only.
      responses:
        '204': { description: The room has no pin. }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/photo:
    parameters:
      - $ref: '#/components/parameters/RoomId'
    put:
      operationId: setRoomPhoto
      summary: Sets or removes a group's photo. Admins only.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RoomPhotoRequest' } }
      responses:
        '204': { description: The photo is stored. }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/media:
    parameters:
      - $ref: '#/components/parameters/RoomId'
    get:
      operationId: listRoomMedia
      summary: Returns the newest messages of one category that precede `before`, oldest first.
      description: |
        `visual` selects messages with an image or video attachment, `files` those with any other
        attachment, and `links` those with a link. A message can be in several, so the client shows
        only its matching parts. Hidden and deleted messages are left out.
      parameters:
        - name: category
          in: query
          required: true
          schema: { $ref: '#/components/schemas/MediaCategory' }
        - name: before
          in: query
          description: The `seq` of the previous page's first message.
          schema: { type: integer, format: int64, minimum: 1 }
        - name: limit
          in: query
          description: 50 when omitted.
          schema: { type: integer, minimum: 1, maximum: 250 }
      responses:
        '200':
          description: One page of messages.
          content:
            application/json: { schema: { $ref: '#/components/schemas/MessagePage' } }
        default: { $ref: '#/components/responses/Error' }

  /messages/{messageId}:
    parameters:
      - $ref: '#/components/parameters/MessageId'
    patch:
      operationId: editMessage
      summary: Replaces the text and mentions of the caller's own message. Idempotent.
      description: |
        Safe to queue offline. Offer it only for kind `text` without `forwarded`, `importance` or
        `deletedForAll`. It sets `editedAt`, screens links again, and notifies only newly mentioned
        users. Quotes and the pin get their own changes. Refusals: `sender_required`,
        `message_important`, `message_not_editable` and `message_unavailable` (deleted).
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/EditMessageRequest' } }
      responses:
        '200': { $ref: '#/components/responses/Message' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMessage
      summary: Erases a message for everyone. Only its sender may (`sender_required`). Idempotent.
      responses:
        '204': { description: The content is erased. }
        default: { $ref: '#/components/responses/Error' }
  /messages/{messageId}/hidden:
    parameters:
      - $ref: '#/components/parameters/MessageId'
    put:
      operationId: hideMessage
      summary: Deletes any message for the caller only. Idempotent.
      description: |
        Quotes of it stay, because they belong to other messages. A hidden message that awaits the
        caller's confirmation, decision or step keeps its `for_me` task and its reminders, and can
        still be acted on. Its `waiting` task ends.
      responses:
        '204': { description: The message is hidden. }
        default: { $ref: '#/components/responses/Error' }
  /messages/{messageId}/important:
    parameters:
      - $ref: '#/components/parameters/MessageId'
    put:
      operationId: markImportant
      summary: Marks a sent message important. Its sender or an admin may. Idempotent and final.
      description: Refused with `member_required` when no member besides the sender and the caller could confirm it.
      responses:
        '204': { description: The message is important. }
        default: { $ref: '#/components/responses/Error' }
  /messages/{messageId}/confirmation:
    parameters:
      - $ref: '#/components/parameters/MessageId'
    put:
      operationId: confirmMessage
      summary: Confirms an important message.
      description: |
        Safe to queue offline. It succeeds and changes nothing when the caller has confirmed already
        or is not a recipient, or the message has been deleted.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ConfirmRequest' } }
      responses:
        '204': { description: The message no longer awaits the caller. }
        default: { $ref: '#/components/responses/Error' }
  /messages/{messageId}/confirmations:
    parameters:
      - $ref: '#/components/parameters/MessageId'
    get:
      operationId: listConfirmations
      summary: Lists the recipients, unconfirmed first. Any member may. Refetch on `important:ack`.
      responses:
        '200':
          description: The recipients; none when the message is not important.
          content:
            application/json: { schema: { $ref: '#/components/schemas/ConfirmationList' } }
        default: { $ref: '#/components/responses/Error' }
  /messages/{messageId}/reminders:
    parameters:
      - $ref: '#/components/parameters/MessageId'
    post:
      operationId: restartReminders
      summary: Reminds the unconfirmed recipients now and starts another round of 8 reminders.
      description: |
        The sender or an admin may. It changes nothing unless `progress.remindersExhausted` is true.
      responses:
        '204': { description: Reminders are running or everyone has confirmed. }
        default: { $ref: '#/components/responses/Error' }
  /links/check:
    post:
      operationId: checkLink
      summary: Screens a link, with or without a scheme, by the current rules. Never requests it.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/LinkCheckRequest' } }
      responses:
        '200':
          description: The verdict. Text that is no link gives `url_invalid`.
          content:
            application/json: { schema: { $ref: '#/components/schemas/LinkCheck' } }
        default: { $ref: '#/components/responses/Error' }

  /attachments:
    post:
      operationId: uploadAttachment
      summary: Stores a file of at most 100 MiB. Identical content always has the same `id`.
      description: |
        The parts must come in the order `sha256`, `name`, `file`. Without `file`, the answer is the
        attachment if the caller can already read that content, and 404 `attachment_not_found`
        otherwise. An upload that nothing references expires after 24 hours.

        Refusals: `file_too_large`, `file_empty`, `video_too_long` (over 3 minutes),
        `image_too_large` (over 100 megapixels), `hash_mismatch`, `upload_incomplete` (retry) and
        `storage_full`. The connection may close before a refused body is read, so check the size
        first. A transfer fails only after a minute without progress.
      tags: [streaming]
      x-onboarding: true
      requestBody:
        required: true
        content:
          multipart/form-data: { schema: { $ref: '#/components/schemas/UploadRequest' } }
      responses:
        '200':
          description: The stored attachment.
          content:
            application/json: { schema: { $ref: '#/components/schemas/Attachment' } }
        default: { $ref: '#/components/responses/Error' }
  /attachments/{attachmentId}:
    get:
      operationId: downloadAttachment
      summary: Returns the bytes, with `ETag` and single-range `Range` support. They never change.
      description: |
        Needs a recent uploader or a member of a room that references the attachment; a profile
        photo needs any session. Anyone else gets 404 `attachment_not_found`. Images and videos are
        served without location data, so their length and hash can differ from the upload's.
      tags: [streaming]
      x-onboarding: true
      parameters:
        - { name: attachmentId, in: path, required: true, schema: { type: string } }
        - name: variant
          in: query
          description: '`thumbnail` is a small upright JPEG. Only an attachment of kind `image` has one.'
          schema: { type: string, enum: [thumbnail] }
      responses:
        '200':
          description: The content.
          content: { '*/*': { schema: { type: string, format: binary } } }
        '206':
          description: The requested range.
          content: { '*/*': { schema: { type: string, format: binary } } }
        '304': { description: The content matches `If-None-Match`. }
        default: { $ref: '#/components/responses/Error' }

  /rooms/{roomId}/handovers:
    parameters:
      - $ref: '#/components/parameters/RoomId'
    post:
      operationId: createHandover
      summary: Posts a handover card. Repeating a `clientMessageId` returns the stored message.
      description: |
        Safe to queue offline. The assignee must be another member (`member_required`,
        `user_is_self`).
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateHandoverRequest' } }
      responses:
        '200': { $ref: '#/components/responses/Message' }
        default: { $ref: '#/components/responses/Error' }
  /handovers/{messageId}/steps:
    parameters:
      - $ref: '#/components/parameters/MessageId'
    post:
      operationId: addHandoverStep
      summary: Takes one step. Repeating a `clientStepId` changes nothing, also after later steps.
      description: |
        Safe to queue offline, in order. Refusals: `assignee_required`, `sender_required`,
        `handover_step_invalid` (not allowed in the current state), `member_required`,
        `user_is_self` and `message_unavailable` (deleted).
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/HandoverStepRequest' } }
      responses:
        '200': { $ref: '#/components/responses/Message' }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/approvals:
    parameters:
      - $ref: '#/components/parameters/RoomId'
    post:
      operationId: createApproval
      summary: Posts an approval card. Repeating a `clientMessageId` returns the stored message.
      description: |
        Safe to queue offline. Approvers must be other members (`member_required`, `user_is_self`).
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateApprovalRequest' } }
      responses:
        '200': { $ref: '#/components/responses/Message' }
        default: { $ref: '#/components/responses/Error' }
  /approvals/{messageId}/decisions:
    parameters:
      - $ref: '#/components/parameters/MessageId'
    post:
      operationId: decideApproval
      summary: Records the caller's decision, which is final. Repeating it changes nothing.
      description: |
        Refusals: `approver_required`, `decision_final` (the caller decided the opposite),
        `approval_closed` (no longer pending) and `message_unavailable` (deleted).
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DecisionRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/Message' }
        default: { $ref: '#/components/responses/Error' }
  /approvals/{messageId}/withdrawal:
    parameters:
      - $ref: '#/components/parameters/MessageId'
    put:
      operationId: withdrawApproval
      summary: Withdraws a pending request (`approval_closed`). Only its sender may. Idempotent.
      responses:
        '200': { $ref: '#/components/responses/Message' }
        default: { $ref: '#/components/responses/Error' }
  /tasks:
    get:
      operationId: listTasks
      summary: Returns the caller's tasks of all rooms.
      responses:
        '200':
          description: The tasks, in display order.
          content: { application/json: { schema: { $ref: '#/components/schemas/TaskList' } } }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/checklist:
    parameters:
      - $ref: '#/components/parameters/RoomId'
    get:
      operationId: getChecklist
      summary: Returns the room's checklist, which is empty at first.
      responses:
        '200':
          description: The checklist.
          content:
            application/json: { schema: { $ref: '#/components/schemas/ChecklistSnapshot' } }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/checklist/items:
    parameters:
      - $ref: '#/components/parameters/RoomId'
    post:
      operationId: addChecklistItem
      summary: Appends an item, up to 500 (`checklist_full`). Admins only.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AddChecklistItemRequest' } }
      responses:
        '200':
          description: The new item.
          content: { application/json: { schema: { $ref: '#/components/schemas/ChecklistItem' } } }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/checklist/reset:
    parameters:
      - $ref: '#/components/parameters/RoomId'
    post:
      operationId: resetChecklist
      summary: Unticks every item and starts a new run. Admins only.
      description: |
        A run with a ticked item goes to Records. It changes nothing when `runId` has already ended.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ResetChecklistRequest' } }
      responses:
        '204': { description: The run has ended. }
        default: { $ref: '#/components/responses/Error' }
  /checklist-items/{itemId}:
    parameters:
      - $ref: '#/components/parameters/ItemId'
    patch:
      operationId: editChecklistItem
      summary: Changes an item's text. Admins only.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ChecklistItemRequest' } }
      responses:
        '204': { description: The text is stored. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteChecklistItem
      summary: Deletes an item. Admins only.
      responses:
        '204': { description: The item is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /checklist-items/{itemId}/position:
    parameters:
      - $ref: '#/components/parameters/ItemId'
    put:
      operationId: moveChecklistItem
      summary: Moves one item and keeps the order of all others. Admins only.
      description: |
        When another admin has deleted either item, the answer is `checklist_item_not_found`.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/MoveChecklistItemRequest' } }
      responses:
        '204': { description: The item is moved. }
        default: { $ref: '#/components/responses/Error' }
  /checklist-items/{itemId}/tick:
    parameters:
      - $ref: '#/components/parameters/ItemId'
    put:
      operationId: tickChecklistItem
      summary: Ticks or unticks an item, or changes the photo of a ticked one. Any member may.
      description: |
        Safe to queue offline. Repeating a `clientTickId` changes nothing, also after later ticks or
        a reset. Ticking a ticked item keeps the first name and time, and a photo that another
        member attached. Unticking removes the photo, and is ignored when someone else ticked the item after `tappedAt`. Refusals:
        `checklist_run_ended` and `checklist_item_not_found`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TickRequest' } } }
      responses:
        '200':
          description: The item in its current state.
          content: { application/json: { schema: { $ref: '#/components/schemas/ChecklistItem' } } }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/notes:
    parameters:
      - $ref: '#/components/parameters/RoomId'
    get:
      operationId: listNotes
      summary: Returns the room's notes without their bodies.
      responses:
        '200':
          description: The notes.
          content: { application/json: { schema: { $ref: '#/components/schemas/NoteList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createNote
      summary: Creates a note. Any member may.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateNoteRequest' } }
      responses:
        '200':
          description: The new note.
          content: { application/json: { schema: { $ref: '#/components/schemas/Note' } } }
        default: { $ref: '#/components/responses/Error' }
  /notes/{noteId}:
    parameters:
      - $ref: '#/components/parameters/NoteId'
    get:
      operationId: getNote
      summary: Returns a note. Fetch it again when its `NoteSummary` has a higher `version`.
      responses:
        '200':
          description: The note.
          content: { application/json: { schema: { $ref: '#/components/schemas/Note' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateNote
      summary: Saves a note. Its author or an admin may (`author_required`).
      description: |
        When the stored note has another `version` and other content, the answer is `note_conflict`.
        Keep the typed text, fetch the note, and save with its `version` to overwrite it.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/UpdateNoteRequest' } }
      responses:
        '200':
          description: The saved note.
          content: { application/json: { schema: { $ref: '#/components/schemas/Note' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteNote
      summary: Deletes a note. Its author or an admin may (`author_required`).
      responses:
        '204': { description: The note is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/albums:
    parameters:
      - $ref: '#/components/parameters/RoomId'
    get:
      operationId: listAlbums
      summary: Returns the room's albums without their photos.
      responses:
        '200':
          description: The albums.
          content: { application/json: { schema: { $ref: '#/components/schemas/AlbumList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createAlbum
      summary: Creates an empty album. Any member may.
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/CreateAlbumRequest' } } }
      responses:
        '200':
          description: The new album.
          content: { application/json: { schema: { $ref: '#/components/schemas/Album' } } }
        default: { $ref: '#/components/responses/Error' }
  /albums/{albumId}:
    parameters:
      - $ref: '#/components/parameters/AlbumId'
    get:
      operationId: getAlbum
      summary: Returns all photos. Fetch them again when the listed `Album` has a higher `version`.
      responses:
        '200':
          description: The album with its photos.
          content: { application/json: { schema: { $ref: '#/components/schemas/AlbumDetail' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: renameAlbum
      summary: Renames an album. Its author or an admin may (`author_required`).
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AlbumRequest' } } }
      responses:
        '204': { description: The name is stored. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAlbum
      summary: Deletes an album and its photos. Its author or an admin may (`author_required`).
      responses:
        '204': { description: The album is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /albums/{albumId}/photos:
    parameters:
      - $ref: '#/components/parameters/AlbumId'
    post:
      operationId: addAlbumPhotos
      summary: Appends images, up to 1,000 (`album_full`), skipping those it has. Any member may.
      description: |
        To save a chat photo, pass its attachment's `id`, without an upload. It may come from any of
        the caller's rooms, and stays in the album when its message is deleted.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AddAlbumPhotosRequest' } }
      responses:
        '204': { description: The album has the photos. }
        default: { $ref: '#/components/responses/Error' }
  /album-photos/{photoId}:
    parameters:
      - $ref: '#/components/parameters/PhotoId'
    patch:
      operationId: setPhotoCaption
      summary: Sets a caption. The photo's author, the album's or an admin may (`author_required`).
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CaptionRequest' } } }
      responses:
        '204': { description: The caption is stored. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAlbumPhoto
      summary: Removes a photo. The photo's author, the album's or an admin may (`author_required`).
      responses:
        '204': { description: The photo is removed. }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/search:
    parameters:
      - $ref: '#/components/parameters/RoomId'
    get:
      operationId: searchRoom
      summary: Finds a literal substring in notes, album names and captions.
      description: |
        Case, zero-width characters, runs of spaces, Thai digits and the typing order of Thai marks
        make no difference. A blank query has no results.
      parameters:
        - { name: query, in: query, required: true, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: The 50 most recently changed matches.
          content:
            application/json: { schema: { $ref: '#/components/schemas/SearchResultList' } }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/records:
    parameters:
      - $ref: '#/components/parameters/RoomId'
    get:
      operationId: listRecords
      summary: Returns one page of the room's work records, newest first.
      description: |
        Records are not kept current by changes. Fetch them again when the screen opens, and after
        `handover:update`, `approval:decision`, `important:ack`, `checklist:update` or `message:*`.
        The caller's hidden messages are left out.
      parameters:
        - $ref: '#/components/parameters/RecordTypeFilter'
        - $ref: '#/components/parameters/RecordStateFilter'
        - name: cursor
          in: query
          description: The previous page's `nextCursor`.
          schema: { type: integer, format: int64, minimum: 1 }
        - name: limit
          in: query
          description: 50 when omitted.
          schema: { type: integer, minimum: 1, maximum: 250 }
      responses:
        '200':
          description: One page of records.
          content: { application/json: { schema: { $ref: '#/components/schemas/RecordPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/records/export:
    parameters:
      - $ref: '#/components/parameters/RoomId'
    get:
      operationId: exportRecords
      summary: Returns all matching records as UTF-8 CSV with a BOM, in the caller's language.
      description: |
        There is one row for each step, decision, recipient or checklist item. The client names the
        file and must keep the BOM, which `Response.text()` removes.
      parameters:
        - $ref: '#/components/parameters/RecordTypeFilter'
        - $ref: '#/components/parameters/RecordStateFilter'
        - name: timeZone
          in: query
          schema: { $ref: '#/components/schemas/TimeZone' }
        - name: language
          in: query
          description: The account's language when omitted.
          schema: { $ref: '#/components/schemas/Language' }
      responses:
        '200':
          description: The file.
          content: { text/csv: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/summary:
    parameters:
      - $ref: '#/components/parameters/RoomId'
    get:
      operationId: getSummaryStatus
      summary: Returns the caller's quota and their latest summary of this room.
      responses:
        '200':
          description: The status.
          content: { application/json: { schema: { $ref: '#/components/schemas/SummaryStatus' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createSummary
      summary: Summarises up to 500 messages in the caller's language. It can take two minutes.
      description: |
        Refusals, none of which uses quota: `summary_not_configured`, `summary_empty` (no text in
        the range), `summary_quota_exceeded` (with `retryAfterSeconds`), `summary_timeout` and
        `summary_failed`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SummaryRequest' } } }
      responses:
        '200':
          description: The new summary.
          content: { application/json: { schema: { $ref: '#/components/schemas/Summary' } } }
        default: { $ref: '#/components/responses/Error' }

  /blocks:
    get:
      operationId: listBlocks
      summary: Returns the users whom the caller has blocked.
      responses:
        '200':
          description: The blocked users, ordered by name.
          content: { application/json: { schema: { $ref: '#/components/schemas/BlockList' } } }
        default: { $ref: '#/components/responses/Error' }
  /blocks/{userId}:
    parameters:
      - $ref: '#/components/parameters/UserId'
    put:
      operationId: blockUser
      summary: Blocks a user, who is not told. Idempotent.
      description: |
        For the blocker, the direct room leaves the room list through a `membership:update`, and
        returns after unblocking. Opening it, writing to it and adding that user to a group give
        `user_blocked`. Contacts stay. In groups, the client collapses the messages whose `senderId`
        is blocked; they send no `message` or `mention` notification.

        The blocked user's requests succeed as before, but their direct messages never reach the
        blocker and their group invitations skip the blocker.
      responses:
        '200': { $ref: '#/components/responses/Profile' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unblockUser
      summary: Unblocks a user. Idempotent.
      responses:
        '204': { description: The user is not blocked. }
        default: { $ref: '#/components/responses/Error' }
  /reports:
    post:
      operationId: createReport
      summary: Reports a user to the operator, with a copy of the message if one is named.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportRequest' } } }
      responses:
        '204': { description: The report is stored. }
        default: { $ref: '#/components/responses/Error' }
  /me/password:
    put:
      operationId: changePassword
      summary: Changes the password and signs out every other device.
      description: |
        A wrong `currentPassword` gives 403 `password_incorrect` and counts as a failed sign-in.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ChangePasswordRequest' } }
      responses:
        '204': { description: The password is changed. }
        default: { $ref: '#/components/responses/Error' }
  /me/phone:
    post:
      operationId: startPhoneChange
      summary: Texts a code to a new number. Finish with `/auth/phone/confirm`.
      description: |
        A wrong `password` gives 403 `password_incorrect`. The other refusals are those of
        `/auth/phone/start`, which answers an onboarded account with `password_required`.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ChangePhoneRequest' } }
      responses:
        '200':
          description: The number in E.164 form.
          content: { application/json: { schema: { $ref: '#/components/schemas/PhoneNumber' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/deletion:
    post:
      operationId: deleteAccount
      summary: Deletes the account, signs out every device and frees the email and phone.
      description: |
        The user leaves their groups, and their `Profile` becomes `deleted`. A job then erases their
        messages, notes and photos, which others see as ordinary changes. A direct room stays
        readable for the peer, and writing to it gives `user_not_found`.
      x-onboarding: true
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/DeleteAccountRequest' } }
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /me/contact-code:
    get:
      operationId: getContactCode
      summary: Returns the code behind the caller's personal QR code.
      responses:
        '200':
          description: The code.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShareCode' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/contact-code/reset:
    post:
      operationId: resetContactCode
      summary: Replaces the caller's code. The previous one stops working.
      responses:
        '200':
          description: The new code.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShareCode' } } }
        default: { $ref: '#/components/responses/Error' }
  /contact-codes/lookup:
    post:
      operationId: lookUpContactCode
      summary: Finds the owner of a personal code (`contact_code_invalid`), who can be the caller.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/Profile' }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/invite:
    parameters:
      - $ref: '#/components/parameters/RoomId'
    get:
      operationId: getInvite
      summary: Returns the code behind a group's invite QR code and link. Admins only.
      responses:
        '200':
          description: The code.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShareCode' } } }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/invite/reset:
    parameters:
      - $ref: '#/components/parameters/RoomId'
    post:
      operationId: resetInvite
      summary: Replaces a group's code. The previous one stops working. Admins only.
      responses:
        '200':
          description: The new code.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShareCode' } } }
        default: { $ref: '#/components/responses/Error' }
  /invites/preview:
    post:
      operationId: previewInvite
      summary: Describes the group of an invite code (`invite_invalid`).
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeRequest' } } }
      responses:
        '200':
          description: The group.
          content: { application/json: { schema: { $ref: '#/components/schemas/InvitePreview' } } }
        default: { $ref: '#/components/responses/Error' }
  /invites/join:
    post:
      operationId: joinByInvite
      summary: Joins the group of an invite code (`invite_invalid`, `group_full`). Idempotent.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/Room' }
        default: { $ref: '#/components/responses/Error' }
  /desktop-links:
    post:
      operationId: createDesktopLink
      summary: Starts signing in a computer. The link expires after 120 seconds.
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateDesktopLinkRequest' } }
      responses:
        '200':
          description: The new link.
          content: { application/json: { schema: { $ref: '#/components/schemas/DesktopLink' } } }
        default: { $ref: '#/components/responses/Error' }
  /desktop-links/preview:
    post:
      operationId: previewDesktopLink
      summary: Names the computer of a pending link (`desktop_link_invalid`), for confirmation.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/DesktopTokenRequest' } }
      responses:
        '200':
          description: The computer.
          content:
            application/json: { schema: { $ref: '#/components/schemas/DesktopLinkPreview' } }
        default: { $ref: '#/components/responses/Error' }
  /desktop-links/approval:
    post:
      operationId: approveDesktopLink
      summary: Lets the computer collect a session of the caller's account (`desktop_link_invalid`).
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/DesktopTokenRequest' } }
      responses:
        '204': { description: The link is approved. }
        default: { $ref: '#/components/responses/Error' }
  /desktop-links/session:
    post:
      operationId: collectDesktopSession
      summary: Returns the session, once, after the approval. The computer polls it every second.
      description: |
        An expired, used or unknown link and a wrong secret all give 404 `desktop_link_invalid`. An
        approved link can be collected for 30 seconds more, so poll until that error.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            { schema: { $ref: '#/components/schemas/CollectDesktopSessionRequest' } }
      responses:
        '200':
          description: The state of the link.
          content:
            application/json: { schema: { $ref: '#/components/schemas/DesktopLinkStatus' } }
        default: { $ref: '#/components/responses/Error' }

  /rooms/{roomId}/games:
    parameters:
      - $ref: '#/components/parameters/RoomId'
    post:
      operationId: createGame
      summary: Posts a game invitation. Repeating a `clientMessageId` returns the stored message.
      description: |
        The inviter is player 0. Refusals: `member_required`, `user_is_self`, `user_blocked` (the
        caller has blocked the opponent), `user_unavailable` (the reverse; do not name a block) and
        `invalid_value` (a `variant` that the game lacks).
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateGameRequest' } }
      responses:
        '200': { $ref: '#/components/responses/Message' }
        default: { $ref: '#/components/responses/Error' }
  /games/{messageId}:
    parameters:
      - $ref: '#/components/parameters/MessageId'
    get:
      operationId: getGame
      summary: Returns the game as the caller sees it. The user change `game:move` keeps it current.
      description: |
        A game's ID is that of its card's message. Every `/games` operation needs one of its two
        players (`player_required`), and gives `message_unavailable` once the card is deleted.
      responses:
        '200': { $ref: '#/components/responses/GameSession' }
        default: { $ref: '#/components/responses/Error' }
  /games/{messageId}/actions:
    parameters:
      - $ref: '#/components/parameters/MessageId'
    post:
      operationId: addGameAction
      summary: Accepts, declines, cancels or resigns. Repeating an action changes nothing.
      description: |
        Refusals: `game_action_invalid` (wrong player or status), and for `accept` also
        `user_blocked` and `user_unavailable`.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/GameActionRequest' } }
      responses:
        '200': { $ref: '#/components/responses/GameSession' }
        default: { $ref: '#/components/responses/Error' }
  /games/{messageId}/moves:
    parameters:
      - $ref: '#/components/parameters/MessageId'
    post:
      operationId: addGameMove
      summary: Makes one move. A refused move changes nothing. Do not queue it offline.
      description: |
        Refusals, in this order: `game_not_playing`, `game_version_stale` (also for a repeated
        request), `game_out_of_turn`, `game_move_illegal`; and `user_blocked` or `user_unavailable`
        after a block. After any of the first three, fetch the game again. While both players are
        active, as in battleship placement, the opponent's moves do not make a version stale.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/GameMoveRequest' } }
      responses:
        '200': { $ref: '#/components/responses/GameSession' }
        default: { $ref: '#/components/responses/Error' }
  /games/{messageId}/rematch:
    parameters:
      - $ref: '#/components/parameters/MessageId'
    post:
      operationId: createRematch
      summary: Invites the other player of a finished game, with the sides swapped. Idempotent.
      description: |
        Returns the new game. When the other player's rematch invitation is open, it accepts that
        one; when the rematch has started, it returns it. Refusals: `game_action_invalid` (not
        finished) and those of `createGame`.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RematchRequest' } }
      responses:
        '200': { $ref: '#/components/responses/GameSession' }
        default: { $ref: '#/components/responses/Error' }

  /messages/{messageId}/reaction:
    parameters:
      - $ref: '#/components/parameters/MessageId'
    put:
      operationId: setReaction
      summary: Sets, replaces or removes the caller's one reaction. Any member may. Idempotent.
      description: |
        Safe to queue offline. Members get a `message:update` and no notification. A deleted or
        system message gives `message_unavailable`.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ReactionRequest' } }
      responses:
        '200': { $ref: '#/components/responses/Message' }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/read-markers:
    parameters:
      - $ref: '#/components/parameters/RoomId'
    get:
      operationId: listReadMarkers
      summary: Returns the other members' read markers.
      description: |
        Markers are in no log. Fetch them when the room opens, after a reconnection, and after a
        `member:update` or `block:update`. In between, merge each `read:update`.
      responses:
        '200':
          description: The markers.
          content:
            application/json: { schema: { $ref: '#/components/schemas/ReadMarkerList' } }
        default: { $ref: '#/components/responses/Error' }
  /search/messages:
    get:
      operationId: searchMessages
      summary: Finds a literal substring in the text, card bodies and file names of messages, newest first.
      description: |
        It matches like `searchRoom`, and a blank query has no results. It leaves out hidden and
        deleted messages, and rooms that are not in the caller's list. To show a result in context,
        pass its `seq` as `around`. Results are not kept current by changes.
      parameters:
        - { name: query, in: query, required: true, schema: { type: string, maxLength: 200 } }
        - name: roomId
          in: query
          description: All of the caller's rooms when omitted.
          schema: { type: string }
        - name: cursor
          in: query
          description: The previous page's `nextCursor`.
          schema: { type: string, maxLength: 200 }
        - name: limit
          in: query
          description: 30 when omitted.
          schema: { type: integer, minimum: 1, maximum: 100 }
      responses:
        '200':
          description: One page of matches.
          content:
            application/json: { schema: { $ref: '#/components/schemas/MessageSearchPage' } }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    session: { type: http, scheme: bearer }

  parameters:
    RoomId: { name: roomId, in: path, required: true, schema: { type: string } }
    MessageId: { name: messageId, in: path, required: true, schema: { type: string } }
    UserId: { name: userId, in: path, required: true, schema: { type: string } }
    ItemId: { name: itemId, in: path, required: true, schema: { type: string } }
    NoteId: { name: noteId, in: path, required: true, schema: { type: string } }
    AlbumId: { name: albumId, in: path, required: true, schema: { type: string } }
    PhotoId: { name: photoId, in: path, required: true, schema: { type: string } }
    RecordTypeFilter:
      name: type
      in: query
      schema: { $ref: '#/components/schemas/RecordType' }
    RecordStateFilter:
      name: state
      in: query
      schema: { $ref: '#/components/schemas/RecordState' }
    After:
      name: after
      in: query
      description: The last sequence number that the client has applied. 0 when omitted.
      schema: { type: integer, format: int64, minimum: 0, x-go-type-skip-optional-pointer: true }

  responses:
    Error:
      description: The request is refused or failed.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
    Session:
      description: The new session.
      content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
    User:
      description: The caller's account.
      content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
    Profile:
      description: The user's public profile.
      content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
    Room:
      description: The room as the caller sees it.
      content: { application/json: { schema: { $ref: '#/components/schemas/Room' } } }
    Message:
      description: The message in its current state.
      content: { application/json: { schema: { $ref: '#/components/schemas/Message' } } }
    GameSession:
      description: The game as the caller sees it.
      content: { application/json: { schema: { $ref: '#/components/schemas/GameSession' } } }

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Technical English. The app translates `code`. }
        fields:
          type: object
          description: The cause for each refused request field.
          additionalProperties: { $ref: '#/components/schemas/ErrorCode' }
        retryAfterSeconds: { type: integer }
    ErrorCode:
      type: string
      enum:
        # Any request
        - internal_error
        - storage_full
        - not_found
        - unauthorized
        - onboarding_incomplete
        - rate_limited
        - body_too_large
        - validation_failed
        # Any field
        - required
        - too_short
        - too_long
        - too_many
        - invalid_value
        # Accounts
        - email_invalid
        - email_taken
        - email_not_verified
        - email_already_verified
        - credentials_invalid
        - token_invalid
        - mail_unavailable
        - phone_invalid
        - phone_too_short
        - phone_too_long
        - phone_not_mobile
        - phone_taken
        - sms_unavailable
        - sms_code_invalid
        - sms_code_expired
        - sms_attempts_exhausted
        # Contacts and rooms
        - user_not_found
        - user_is_self
        - room_not_found
        - admin_required
        - group_required
        - group_full
        - last_admin
        # Messages
        - client_message_id_reused
        - message_not_found
        - message_unavailable # It is deleted for everyone, or is a system message.
        - sender_required
        - mention_invalid
        - mention_everyone_forbidden
        - url_invalid
        # Attachments
        - attachment_not_found
        - attachment_expired # Upload the files again, then repeat the request with the new IDs.
        - image_required
        - file_empty
        - file_too_large
        - video_too_long
        - image_too_large
        - hash_mismatch
        - upload_incomplete
        # Work records
        - member_required
        - assignee_required
        - handover_step_invalid
        - approver_required
        - approval_closed
        - decision_final
        - checklist_item_not_found
        - checklist_full
        - checklist_run_ended
        - author_required
        - note_not_found
        - note_conflict
        - album_not_found
        - album_full
        - photo_not_found
        - summary_not_configured
        - summary_empty
        - summary_quota_exceeded
        - summary_timeout
        - summary_failed
        # Safety and account control
        - user_blocked
        - password_incorrect
        - password_required
        - account_suspended
        - contact_code_invalid
        - invite_invalid
        - desktop_link_invalid
        # Calls and games
        - user_unavailable
        - call_not_found
        - call_ended
        - call_full
        - call_in_progress
        - call_answered_elsewhere
        - call_peer_unavailable
        - player_required
        - game_action_invalid
        - game_not_playing
        - game_version_stale
        - game_out_of_turn
        - game_move_illegal
        # Voice messages, forwarding and editing
        - audio_required
        - voice_too_long
        - message_not_forwardable
        - message_not_editable
        - message_important

    Language: { type: string, enum: [th, en] }
    UserStatus: { type: string, enum: [available, busy, meeting, on_call] }
    Email: { type: string, maxLength: 254 }
    NewPassword: { type: string, minLength: 8, maxLength: 128 }
    DeviceName: { type: string, minLength: 1, maxLength: 200 }
    DevicePlatform:
      type: string
      minLength: 1
      maxLength: 40
      description: The app sends `android`, `ios` or `web`.
    SignUpRequest:
      type: object
      required: [email, password, deviceName, platform]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/NewPassword' }
        deviceName: { $ref: '#/components/schemas/DeviceName' }
        platform: { $ref: '#/components/schemas/DevicePlatform' }
        language: { $ref: '#/components/schemas/Language' }
    SignInRequest:
      type: object
      required: [email, password, deviceName, platform]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string, minLength: 1, maxLength: 128 }
        deviceName: { $ref: '#/components/schemas/DeviceName' }
        platform: { $ref: '#/components/schemas/DevicePlatform' }
    VerifyEmailRequest:
      type: object
      required: [token]
      properties:
        token: { type: string, maxLength: 200 }
    PhoneNumber:
      type: object
      required: [phone]
      properties:
        phone:
          type: string
          maxLength: 40
          description: As typed. A number without a country code is Thai.
    ConfirmPhoneRequest:
      type: object
      required: [code]
      properties:
        code: { type: string, maxLength: 40 }
    RecoverRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    ResetPasswordRequest:
      type: object
      required: [token, password]
      properties:
        token: { type: string, maxLength: 200 }
        password: { $ref: '#/components/schemas/NewPassword' }
    UpdateMeRequest:
      type: object
      properties:
        displayName: { type: string, minLength: 1, maxLength: 40 }
        language: { $ref: '#/components/schemas/Language' }
        status: { $ref: '#/components/schemas/UserStatus' }
        avatarId: { type: string, description: An image attachment. Empty removes the photo. }
    PushTokenRequest:
      type: object
      required: [token]
      properties:
        token: { type: string, maxLength: 4096 }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      description: An account as its owner sees it. Onboarding ends when it has a phone and a name.
      required: [id, email, emailVerified, displayName, status, language, createdAt, version]
      properties:
        id: { type: string }
        email: { type: string }
        emailVerified: { type: boolean }
        phone: { type: string }
        displayName: { type: string, description: Empty until Profile Setup. }
        avatarId: { type: string, description: The attachment that is the profile photo. }
        status: { $ref: '#/components/schemas/UserStatus' }
        pickedStatus: { $ref: '#/components/schemas/UserStatus' } # Present during a call, when `status` is `on_call`.
        language: { $ref: '#/components/schemas/Language' }
        createdAt: { type: string, format: date-time }
        version: { $ref: '#/components/schemas/UserVersion' }
    UserVersion:
      type: integer
      format: int64
      description: Grows with each change of the user. Of two copies, the higher one is current.
    Profile:
      type: object
      description: A user as others see them.
      required: [id, displayName, status, version]
      properties:
        id: { type: string }
        displayName: { type: string }
        avatarId: { type: string, description: The attachment that is the profile photo. }
        status: { $ref: '#/components/schemas/UserStatus' }
        deleted:
          type: boolean
          description: The account is deleted and `displayName` is empty. Show "Deleted user".
          x-go-type-skip-optional-pointer: true
        version: { $ref: '#/components/schemas/UserVersion' }
    ReferencedProfiles:
      type: array
      description: The profile of every user whose id appears in the enclosing object.
      items: { $ref: '#/components/schemas/Profile' }
    Device:
      type: object
      required: [id, name, platform, lastActiveAt, current]
      properties:
        id: { type: string }
        name: { type: string }
        platform: { type: string }
        lastActiveAt: { type: string, format: date-time }
        current: { type: boolean }
    DeviceList:
      type: object
      required: [devices]
      properties:
        devices: { type: array, items: { $ref: '#/components/schemas/Device' } }
    ContactList:
      type: object
      required: [contacts, userSeq]
      properties:
        contacts: { type: array, items: { $ref: '#/components/schemas/Profile' } }
        userSeq: { $ref: '#/components/schemas/UserSeq' }

    UserSeq:
      type: integer
      format: int64
      description: The last change of the caller's log that this response reflects.
    RoomSeq:
      type: integer
      format: int64
      description: The last change of the room's log that this object reflects.
    RoomType: { type: string, enum: [direct, group] }
    Role: { type: string, enum: [admin, member] }
    RoomName: { type: string, maxLength: 200, x-go-type-skip-optional-pointer: true }
    Room:
      type: object
      description: |
        A room as one member sees it. A room change updates it as follows, and every other update
        arrives whole in a `membership:update` user change.

        - Any change with a higher `seq` advances `seq`.
        - `message:new` sets `lastMessage` and `lastActivityAt`, and adds 1 to `unreadCount` unless
          the message is the viewer's own, a system message or deleted for everyone. When it adds 1
          and the message mentions the viewer or `everyone`, it also sets `hasUnreadMention`.
        - `message:update`, `message:delete`, `handover:update` and `approval:decision` replace
          `lastMessage` if it has that ID.
        - `important:ack` sets `lastMessage.importance.progress` if `lastMessage` has that ID and
          an `importance`.
        - `pin:set` sets `pinnedMessage`, or removes it when the change has none.
        - `room:update` sets the fields of `RoomDetails`, and removes those that it lacks.
        - Any of those message changes without `message` only advances `seq`.

        Hidden messages count nowhere in a room. A message deleted for everyone can be
        `lastMessage`, and counts nowhere else. `users` can lack a profile after a change is
        applied; the change's own `users` has it.
      required:
        - id
        - type
        - memberCount
        - role
        - muted
        - seq
        - lastReadSeq
        - unreadCount
        - hasUnreadMention
        - unconfirmedCount
        - lastActivityAt
        - users
      properties:
        id: { type: string }
        type: { $ref: '#/components/schemas/RoomType' }
        name: { type: string, description: Groups only. }
        photoId: { type: string, description: The attachment that is the group's photo. }
        peerId: { type: string, description: The other member of a direct room. }
        memberCount: { type: integer }
        role: { $ref: '#/components/schemas/Role' }
        muted: { type: boolean }
        seq: { $ref: '#/components/schemas/RoomSeq' }
        lastReadSeq: { type: integer, format: int64 }
        unreadCount: { type: integer, description: 'It stops at 1000, which means that many or more.' }
        hasUnreadMention: { type: boolean }
        pinnedMessage: { $ref: '#/components/schemas/MessagePreview' }
        unconfirmedCount: { type: integer, description: The length of `unconfirmedMessageIds`. }
        unconfirmedMessageIds:
          type: array
          description: The messages that await the viewer's confirmation, newest first. They show Confirm.
          items: { type: string }
        unconfirmedMessage:
          $ref: '#/components/schemas/MessagePreview' # The first of `unconfirmedMessageIds`.
        confirmedMessageIds:
          type: array
          description: The 10 messages that the viewer confirmed last. They show "You confirmed".
          items: { type: string }
        lastMessage: { $ref: '#/components/schemas/Message' }
        lastActivityAt: { type: string, format: date-time }
        users: { $ref: '#/components/schemas/ReferencedProfiles' }
    RoomDetails:
      type: object
      description: The fields of `Room` that can change and are the same for every member.
      required: [memberCount]
      properties:
        name: { type: string }
        photoId: { type: string, description: The attachment that is the group's photo. }
        memberCount: { type: integer }
    RoomList:
      type: object
      required: [rooms, userSeq, epoch]
      properties:
        epoch:
          type: string
          description: |
            Changes when a backup is restored. Every `seq` and `version` of another epoch is
            meaningless, so a client then discards what it has cached.
        readMessageIds:
          type: array
          description: |
            The `lastMessage` IDs that the caller sent and another member has read. No log holds
            this; `read:update` tells of later reads.
          items: { type: string }
        rooms: { type: array, items: { $ref: '#/components/schemas/Room' } }
        userSeq: { $ref: '#/components/schemas/UserSeq' }
    CreateRoomRequest:
      type: object
      required: [type, memberIds]
      properties:
        clientRequestId: { $ref: '#/components/schemas/ClientRequestId' }
        type: { $ref: '#/components/schemas/RoomType' }
        name: { $ref: '#/components/schemas/RoomName' }
        memberIds:
          type: array
          description: The other members. A group holds 200, the caller included.
          maxItems: 200
          items: { type: string }
    UpdateRoomRequest:
      type: object
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/RoomName' }
    RoomPhotoRequest:
      type: object
      required: [attachmentId]
      properties:
        attachmentId: { type: string, description: An image attachment. Empty removes the photo. }
    PinRequest:
      type: object
      required: [messageId]
      properties:
        messageId: { type: string }
    MuteRequest:
      type: object
      required: [muted]
      properties:
        muted: { type: boolean }
    ReadMarkerRequest:
      type: object
      required: [seq]
      properties:
        epoch:
          type: string
          maxLength: 64
          description: The room list's `epoch` when `seq` was read. A marker of another is ignored.
        seq: { type: integer, format: int64, minimum: 0 }
    Member:
      type: object
      required: [userId, role, joinedAt]
      properties:
        userId: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        joinedAt: { type: string, format: date-time }
    MemberList:
      type: object
      required: [members, seq, users]
      properties:
        members: { type: array, items: { $ref: '#/components/schemas/Member' } }
        seq: { $ref: '#/components/schemas/RoomSeq' }
        users: { $ref: '#/components/schemas/ReferencedProfiles' }
    AddMembersRequest:
      type: object
      required: [memberIds]
      properties:
        memberIds: { type: array, minItems: 1, maxItems: 200, items: { type: string } }
    RoleRequest:
      type: object
      required: [role]
      properties:
        role: { $ref: '#/components/schemas/Role' }

    MessageKind:
      type: string
      description: |
        `media` has only images and videos, and `file` any other attachments. Both can have `text`.
        For `handover` and `approval`, `text` is the title or subject and `attachments` holds the
        card's photos or files, which the media lists leave out.

        `voice` has `voice` and one audio attachment, which the media lists leave out. `call_invite`
        has `call`, and `game` has `game`; `message:update` keeps both current. These three have no
        `text`, so a preview shows a label for the kind.
      enum: [text, media, file, system, handover, approval, voice, call_invite, game]
    Message:
      type: object
      description: A message is the same for every member.
      required: [id, roomId, seq, senderId, kind, links, createdAt]
      properties:
        id: { type: string }
        roomId: { type: string }
        seq:
          type: integer
          format: int64
          description: The `seq` of its `message:new` change. Orders a room's messages.
        senderId: { type: string, description: 'For a system message, the user who acted.' }
        clientMessageId: { type: string }
        kind: { $ref: '#/components/schemas/MessageKind' }
        text: { type: string }
        mentions: { type: array, items: { $ref: '#/components/schemas/Mention' } }
        links:
          type: array
          description: In text order. They overlap neither each other nor a mention.
          items: { $ref: '#/components/schemas/Link' }
        attachments: { type: array, items: { $ref: '#/components/schemas/Attachment' } }
        replyTo: { $ref: '#/components/schemas/MessagePreview' }
        importance: { $ref: '#/components/schemas/Importance' }
        handover: { $ref: '#/components/schemas/Handover' }
        approval: { $ref: '#/components/schemas/Approval' }
        call: { $ref: '#/components/schemas/Call' }
        game: { $ref: '#/components/schemas/Game' }
        voice: { $ref: '#/components/schemas/Voice' }
        reactions:
          type: array
          description: One entry for each type in use, in the order of first use.
          items: { $ref: '#/components/schemas/Reaction' }
        forwarded:
          type: boolean
          description: It is a copy of another message, whose sender and room are not disclosed.
          x-go-type-skip-optional-pointer: true
        editedAt: { type: string, format: date-time, description: The last edit. Show "edited". }
        deletedForAll:
          type: boolean
          description: When true, `kind` is `text` and there is no content, reaction or mark of any sort.
          x-go-type-skip-optional-pointer: true
        system: { $ref: '#/components/schemas/SystemEvent' }
        createdAt: { type: string, format: date-time }
    MessagePreview:
      type: object
      description: |
        The current start of a message, for a quote or a pin. `seq` is the value for `around`. When a
        message is deleted, each reply to it gets its own `message:update`.
      required: [id, seq, senderId, kind, attachmentCount]
      properties:
        id: { type: string }
        seq: { type: integer, format: int64 }
        senderId: { type: string }
        kind: { $ref: '#/components/schemas/MessageKind' }
        text: { type: string, description: About the first 200 characters. }
        mentions: { type: array, items: { $ref: '#/components/schemas/Mention' } }
        attachment: { $ref: '#/components/schemas/Attachment' } # The first one.
        attachmentCount: { type: integer }
        deletedForAll: { type: boolean, x-go-type-skip-optional-pointer: true }
    Mention:
      type: object
      description: |
        A range of `text`, with its `@`. The client shows `@` and the user's current name in its
        place. The server returns mentions in text order. It refuses ranges that overlap, pass the
        end or split a surrogate pair (`mention_invalid`), and drops those of non-members. In a
        group of more than 50, only admins may mention `everyone` (`mention_everyone_forbidden`).
      required: [userId, start, length]
      properties:
        userId: { type: string, description: A user's ID or `everyone`. }
        start: { type: integer, minimum: 0, maximum: 20000 }
        length: { type: integer, minimum: 1, maximum: 20000 }
    LinkVerdict: { type: string, enum: [safe, suspicious, unknown] }
    LinkReason:
      type: string
      description: Present when the verdict is `suspicious`.
      enum:
        - blocked_domain
        - embedded_credentials
        - ip_address
        - lookalike_domain
        - mixed_scripts
        - executable_download
        - sensitive_path
    Link:
      type: object
      description: A range of a text, screened when it was sent. Open `url`, never the text.
      required: [start, length, url, verdict]
      properties:
        start: { type: integer }
        length: { type: integer }
        url: { type: string }
        verdict: { $ref: '#/components/schemas/LinkVerdict' }
        reason: { $ref: '#/components/schemas/LinkReason' }
    LinkCheckRequest:
      type: object
      required: [url]
      properties:
        url: { type: string, maxLength: 10000 }
    LinkCheck:
      type: object
      required: [url, verdict]
      properties:
        url: { type: string, description: Normalised to https. }
        verdict: { $ref: '#/components/schemas/LinkVerdict' }
        reason: { $ref: '#/components/schemas/LinkReason' }
    Importance:
      type: object
      description: |
        Present on an important message. The recipients are the members at `markedAt` other than
        the sender and `markedBy`, less those who left without confirming. The viewer's own state
        is in `Room.unconfirmedMessageIds` and `Room.confirmedMessageIds`.
      required: [markedBy, markedAt, progress]
      properties:
        markedBy: { type: string }
        markedAt: { type: string, format: date-time }
        progress: { $ref: '#/components/schemas/ConfirmationProgress' }
    ConfirmationProgress:
      type: object
      required: [recipientCount, confirmedCount, remindersExhausted]
      properties:
        recipientCount: { type: integer }
        confirmedCount: { type: integer }
        remindersExhausted:
          type: boolean
          description: Someone is still unconfirmed after the eighth reminder. Offer "Remind again".
    ConfirmRequest:
      type: object
      properties:
        confirmedAt:
          type: string
          format: date-time
          description: The time of the tap, clamped between `markedAt` and now. Now when omitted.
    Confirmation:
      type: object
      required: [userId, reminderCount]
      properties:
        userId: { type: string }
        confirmedAt: { type: string, format: date-time, description: The tap. Absent until then. }
        receivedAt:
          { type: string, format: date-time, description: When the tap reached the server. }
        reminderCount: { type: integer, description: Reminders in the current round. }
    ConfirmationList:
      type: object
      required: [confirmations, seq, users]
      properties:
        confirmations: { type: array, items: { $ref: '#/components/schemas/Confirmation' } }
        seq: { $ref: '#/components/schemas/RoomSeq' }
        users: { $ref: '#/components/schemas/ReferencedProfiles' }
    SystemEventCode:
      type: string
      enum:
        - group_created
        - group_renamed
        - group_photo_changed
        - members_added
        - member_joined # By invite.
        - member_removed
        - member_left
        - admin_granted
        - admin_revoked
        - admin_inherited
    SystemEvent:
      type: object
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/SystemEventCode' }
        userIds:
          type: array
          description: The users who were added, removed, promoted or demoted.
          items: { type: string }
        name: { type: string, description: The group's name after creation or renaming. }
    MessagePage:
      type: object
      required: [messages, hasMore, seq, users]
      properties:
        messages: { type: array, items: { $ref: '#/components/schemas/Message' } }
        hasMore: { type: boolean, description: Whether older messages exist. }
        hasNewer:
          type: boolean
          description: Whether newer messages exist. Set only for `after` and `around`.
          x-go-type-skip-optional-pointer: true
        seq: { $ref: '#/components/schemas/RoomSeq' }
        users: { $ref: '#/components/schemas/ReferencedProfiles' }
    ClientMessageId:
      type: string
      minLength: 1
      maxLength: 100
      description: Chosen by the client, and unique among the sender's messages.
    ClientRequestId:
      type: string
      minLength: 1
      maxLength: 100
      x-go-type-skip-optional-pointer: true
      description: |
        Chosen by the client, and unique among the caller's requests. A request that repeats it
        changes nothing, and returns the current state of what the first one created, or its
        not-found error after a deletion. Without it, every request is applied.
    SendMessageRequest:
      type: object
      required: [clientMessageId]
      properties:
        clientMessageId: { $ref: '#/components/schemas/ClientMessageId' }
        text:
          type: string
          maxLength: 10000
          description: Stored verbatim. Required unless there are attachments.
          x-go-type-skip-optional-pointer: true
        mentions: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Mention' } }
        replyToId:
          type: string
          description: A message of this room, which may have been deleted since.
        important: { type: boolean, x-go-type-skip-optional-pointer: true }
        attachmentIds:
          type: array
          maxItems: 20
          description: Attachments that the sender can read; any other gives `attachment_expired`.
          items: { type: string }
        attachmentOptions:
          type: array
          maxItems: 20
          description: The options of the element of `attachmentIds` at the same index.
          items: { $ref: '#/components/schemas/AttachmentOptions' }
        voice: { $ref: '#/components/schemas/Voice' }
        forwardedFromId:
          type: string
          description: |
            Forwards a `text`, `media`, `file` or `voice` message of one of the sender's rooms
            (`message_not_forwardable`, `message_not_found`, `message_unavailable`). Send one
            request per target room, each with its own `clientMessageId`; all other fields are
            ignored. The copy has the text, attachments, `voice` and the mentions of users, which
            only keep names current: they notify nobody and never set `hasUnreadMention`. It has no
            quote, importance or reactions. It outlives the original.

    AttachmentKind:
      type: string
      description: Detected from the bytes. An image that the server cannot decode is a `file`.
      enum: [image, video, audio, file]
    AttachmentOptions:
      type: object
      properties:
        name:
          type: string
          maxLength: 255
          description: The file name. Defaults to the one under which the sender uploaded or saw it.
        posterId: { type: string, description: An uploaded image of one frame of a video. }
        asFile:
          type: boolean
          description: Gives this reference the kind `file`, whatever the content.
          x-go-type-skip-optional-pointer: true
    Attachment:
      type: object
      description: |
        Stored content with the `name`, `posterId` and `kind` of one reference to it. One message
        can hold the same `id` twice. Download a poster like any image attachment.
      required: [id, kind, name, mime, bytes]
      properties:
        id: { type: string }
        kind: { $ref: '#/components/schemas/AttachmentKind' }
        name: { type: string }
        mime: { type: string }
        bytes: { type: integer, format: int64 }
        width: { type: integer, description: Of the upright image or video. }
        height: { type: integer }
        durationSec: { type: integer }
        posterId: { type: string }
    UploadRequest:
      type: object
      required: [sha256]
      properties:
        sha256: { type: string, description: The hexadecimal digest of `file`. }
        name:
          type: string
          description: The file name in UTF-8. Defaults to the `filename` of the `file` part.
        file: { type: string, format: binary, x-go-type: string }
    MediaCategory: { type: string, enum: [visual, files, links] }

    NotificationKind:
      type: string
      description: |
        | Kind | Meaning | Bypasses mute |
        |---|---|---|
        | `message` | A new message. A socket gets about one a second per room, the latest | No |
        | `mention` | It mentions the recipient or everyone | Yes |
        | `important` | It awaits the recipient's confirmation. Offer Confirm | Yes |
        | `reminder` | It still does. Offer Confirm | Yes |
        | `unconfirmed` | To its sender and marker: who is missing after the eighth reminder | Yes |
        | `task` | A handover or approval needs the recipient, or has an outcome for them | Yes |
        | `call` | A direct call rings; `messageId` is its ID. Drop it 45 s after `createdAt`. A `withdraw` follows when it stops | Yes |
        | `missed_call` | A direct call was missed, or came while the recipient was busy | Yes |
        | `game` | An invitation, its acceptance, the result, or the turn after a pause of 2 minutes | No |
        | `withdraw` | Shows nothing and removes notifications | Yes |

        A group call posts an ordinary `message` notification.
      enum:
        [
          message,
          mention,
          important,
          reminder,
          unconfirmed,
          task,
          call,
          missed_call,
          game,
          withdraw,
        ]
    Notification:
      type: object
      description: |
        The payload of the `notification` event and of the push relay. Acknowledge every event at
        once, also one that is not shown; otherwise it goes to the relay after 5 seconds. The server
        has already applied mute. Group by `roomId`. A tap opens `messageId`, at `seq`.

        A `withdraw` with `messageId` removes the notifications of that message, which was deleted,
        hidden or confirmed. One without removes the room's `message` and `mention` notifications
        up to `seq`, which were read. Withdrawals are not replayed, so after catching up also remove
        what `Room` shows to be read or confirmed, and the notifications of rooms that were left.

        After a device connects, it gets at most one notification per room for what it has not
        acknowledged: the latest unconfirmed message, else unread mention, else unread message.
      required: [id, kind, tag, roomId, seq, title, body, createdAt]
      properties:
        id:
          type: string
          description: The same when delivery is repeated, as after a server restart. Show an `id` once.
        kind: { $ref: '#/components/schemas/NotificationKind' }
        tag: { type: string, description: A notification replaces the shown one with the same tag. }
        roomId: { type: string }
        messageId: { type: string }
        seq: { type: integer, format: int64, description: The message's `seq`. }
        title: { type: string, description: In the recipient's language. Empty for `withdraw`. }
        body: { type: string, description: In the recipient's language. Empty for `withdraw`. }
        createdAt: { type: string, format: date-time }

    RoomChangeType:
      type: string
      enum:
        - message:new
        - message:update
        - message:delete
        - important:ack
        - pin:set
        - room:update
        - member:update
        - handover:update
        - approval:decision
        - checklist:toggle
        - checklist:item
        - checklist:update
        - note:update
        - album:update
    RoomChange:
      type: object
      description: |
        One entry of a room's log, with the state that its entity has when the entry is read.

        | `type` | `entityId` | State |
        |---|---|---|
        | `message:new` | Message | `message` |
        | `message:update` | Message | `message`. Replace a cached copy; never insert it |
        | `message:delete` | Message | `message`, with `deletedForAll`. The same rule. Also `deletedAttachmentIds` |
        | `important:ack` | Message | `progress`, for a cached copy that has an `importance` |
        | `pin:set` | Room | `pinnedMessage`, absent when there is no pin |
        | `room:update` | Room | `details` |
        | `member:update` | User | `member`, absent when the user is not a member |
        | `handover:update` | Message | `message`, as for `message:update` |
        | `approval:decision` | Message | `message`, as for `message:update`. Also a withdrawal or cancellation |
        | `checklist:toggle` | Item | `checklistItem`: insert or replace it, then sort by `position`. When absent, remove the item |
        | `checklist:item` | Item | The same, after adding, editing or deleting |
        | `checklist:update` | Room | `checklist`, which replaces the cached one, after a move or a reset |
        | `note:update` | Note | `note`: insert or replace it. When absent, remove the note |
        | `album:update` | Album | `album`: insert or replace it. When absent, remove the album |

        A change is the same for every member, except that `message` and `pinnedMessage` are absent
        for a member who has hidden that message. Such a change still takes its `seq`.
      required: [log, roomId, seq, type, entityId, users]
      properties:
        log: { type: string, enum: [room] }
        roomId: { type: string }
        seq: { type: integer, format: int64, description: Starts at 1 and has no gaps. }
        type: { $ref: '#/components/schemas/RoomChangeType' }
        entityId: { type: string }
        message: { $ref: '#/components/schemas/Message' }
        deletedAttachmentIds:
          type: array
          description: The files, posters and step photos that the message had. Remove their local copies.
          items: { type: string }
        progress: { $ref: '#/components/schemas/ConfirmationProgress' }
        pinnedMessage: { $ref: '#/components/schemas/MessagePreview' }
        details: { $ref: '#/components/schemas/RoomDetails' }
        member: { $ref: '#/components/schemas/Member' }
        checklistItem: { $ref: '#/components/schemas/ChecklistItem' }
        checklist: { $ref: '#/components/schemas/Checklist' }
        note: { $ref: '#/components/schemas/NoteSummary' }
        album: { $ref: '#/components/schemas/Album' }
        users: { $ref: '#/components/schemas/ReferencedProfiles' }
    RoomChangePage:
      type: object
      required: [changes, hasMore]
      properties:
        changes: { type: array, items: { $ref: '#/components/schemas/RoomChange' } }
        hasMore: { type: boolean }
    UserChangeType:
      type: string
      enum:
        - account:update
        - profile:update
        - presence:status
        - contact:update
        - membership:update
        - message:hide
        - task:update
        - block:update
        - game:move
    UserChange:
      type: object
      description: |
        One entry of a user's log, with the state that its entity has when the entry is read.

        | `type` | `entityId` | State |
        |---|---|---|
        | `account:update` | The user | `account` |
        | `profile:update` | A contact, a blocked user, or a present or past member of one of the user's rooms | `profile` |
        | `presence:status` | As `profile:update`, when only the status changed | `profile` |
        | `contact:update` | User | `profile`, absent when that user is not a contact |
        | `membership:update` | Room | `room`, absent when the user is not a member |
        | `message:hide` | Message | `roomId`. Remove the message from the cache, and ignore copies of it in responses that were in flight. A `membership:update` follows |
        | `task:update` | Message | `tasks` and `users`. They replace all cached tasks of that message; absent means none |
        | `block:update` | User | `profile`, absent when that user is not blocked |
        | `game:move` | Message | `game`, after any change of one of the user's games. When absent, remove the game |
      required: [log, seq, type, entityId]
      properties:
        log: { type: string, enum: [user] }
        seq: { type: integer, format: int64, description: Starts at 1 and has no gaps. }
        type: { $ref: '#/components/schemas/UserChangeType' }
        entityId: { type: string }
        roomId: { type: string }
        account: { $ref: '#/components/schemas/User' }
        profile: { $ref: '#/components/schemas/Profile' }
        room: { $ref: '#/components/schemas/Room' }
        tasks: { type: array, items: { $ref: '#/components/schemas/Task' } }
        users: { type: array, items: { $ref: '#/components/schemas/Profile' } }
        game: { $ref: '#/components/schemas/GameSession' }
    UserChangePage:
      type: object
      required: [changes, hasMore]
      properties:
        changes: { type: array, items: { $ref: '#/components/schemas/UserChange' } }
        hasMore: { type: boolean }

    HandoverState:
      type: string
      enum: [open, accepted, declined, done, cancelled]
    HandoverAction:
      type: string
      description: |
        | Action | Who | From | To |
        |---|---|---|---|
        | `accept` | Assignee | `open` | `accepted` |
        | `decline` | Assignee | `open`, `accepted` | `declined` |
        | `complete` | Assignee | `accepted` | `done` |
        | `reassign` | Sender | `open`, `accepted`, `declined` | `open` |
        | `cancel` | Sender | `open`, `accepted`, `declined` | `cancelled` |
      enum: [accept, decline, complete, reassign, cancel]
    HandoverStepType:
      type: string
      description: |
        An action, the creation, or `leave`: the assignee left the room, which declines the handover.
      enum: [create, accept, decline, complete, reassign, cancel, leave]
    Handover:
      type: object
      description: |
        The viewer's buttons are `assigneeActions` if they are the assignee, `senderActions` if they
        sent the message or are an admin and the sender has left, and none otherwise. A declined
        handover whose sender has left is a `for_me` task of each admin. It is overdue when `dueAt` has passed and it is
        neither `done` nor `cancelled`.
      required: [title, details, assigneeId, state, assigneeActions, senderActions, steps]
      properties:
        title: { type: string }
        details: { type: string }
        detailsLinks: { type: array, items: { $ref: '#/components/schemas/Link' } }
        assigneeId: { type: string }
        dueAt: { type: string, format: date-time }
        state: { $ref: '#/components/schemas/HandoverState' }
        assigneeActions: { type: array, items: { $ref: '#/components/schemas/HandoverAction' } }
        senderActions: { type: array, items: { $ref: '#/components/schemas/HandoverAction' } }
        steps:
          type: array
          description: Oldest first, starting with `create`.
          items: { $ref: '#/components/schemas/HandoverStep' }
    HandoverStep:
      type: object
      required: [type, userId, at, receivedAt]
      properties:
        type: { $ref: '#/components/schemas/HandoverStepType' }
        userId: { type: string }
        clientStepId:
          type: string
          description: Tells the client that its queued step has arrived.
        at: { type: string, description: The time of the tap., format: date-time }
        receivedAt: { type: string, format: date-time }
        assigneeId: { type: string, description: For `create` and `reassign`. }
        note: { type: string }
        photos: { type: array, items: { $ref: '#/components/schemas/Attachment' } }
    CreateHandoverRequest:
      type: object
      required: [clientMessageId, title, assigneeId]
      properties:
        clientMessageId: { $ref: '#/components/schemas/ClientMessageId' }
        title: { type: string, maxLength: 200 }
        details: { type: string, maxLength: 10000, x-go-type-skip-optional-pointer: true }
        assigneeId: { type: string }
        dueAt:
          { type: string, format: date-time, description: Its year in UTC is from 2000 to 9999. }
        attachmentIds:
          type: array
          description: Images only (`image_required`).
          items: { type: string }
          maxItems: 10
    HandoverStepRequest:
      type: object
      required: [clientStepId, action]
      properties:
        clientStepId: { $ref: '#/components/schemas/ClientMessageId' }
        action: { $ref: '#/components/schemas/HandoverAction' }
        tappedAt:
          type: string
          description: The time of the tap, clamped to at most now. Now when omitted.
          format: date-time
        note:
          type: string
          description: Required for `decline` as the reason.
          maxLength: 2000
          x-go-type-skip-optional-pointer: true
        assigneeId:
          type: string
          description: Required for `reassign`.
          x-go-type-skip-optional-pointer: true
        attachmentIds:
          type: array
          description: Images, for `complete`.
          items: { type: string }
          maxItems: 10
    ApprovalState:
      type: string
      description: |
        `cancelled` means that an undecided approver left the room.
      enum: [pending, approved, rejected, withdrawn, cancelled]
    Decision:
      type: string
      enum: [approved, rejected]
    Approval:
      type: object
      description: |
        Show Approve and Reject to the users in `pendingApproverIds`, and Withdraw to the sender
        while it is `pending`. Once it has a decision it stays in Records, without attachments, even
        if its message is deleted; deleting withdraws it if it is still pending.
      required: [subject, description, approverIds, pendingApproverIds, state, decisions]
      properties:
        subject: { type: string }
        description: { type: string }
        descriptionLinks: { type: array, items: { $ref: '#/components/schemas/Link' } }
        approverIds: { type: array, items: { type: string } }
        pendingApproverIds:
          type: array
          description: Empty unless it is `pending`.
          items: { type: string }
        state: { $ref: '#/components/schemas/ApprovalState' }
        decisions:
          type: array
          description: Oldest first.
          items: { $ref: '#/components/schemas/ApprovalDecision' }
        closedAt: { type: string, description: When it stopped being `pending`., format: date-time }
    ApprovalDecision:
      type: object
      required: [userId, decision, at]
      properties:
        userId: { type: string }
        decision: { $ref: '#/components/schemas/Decision' }
        comment: { type: string }
        at: { type: string, format: date-time }
    CreateApprovalRequest:
      type: object
      required: [clientMessageId, subject, approverIds]
      properties:
        clientMessageId: { $ref: '#/components/schemas/ClientMessageId' }
        subject: { type: string, maxLength: 200 }
        description: { type: string, maxLength: 10000, x-go-type-skip-optional-pointer: true }
        approverIds: { type: array, items: { type: string }, minItems: 1, maxItems: 200 }
        attachmentIds: { type: array, items: { type: string }, maxItems: 20 }
        attachmentOptions:
          type: array
          items: { $ref: '#/components/schemas/AttachmentOptions' }
          maxItems: 20
    DecisionRequest:
      type: object
      required: [decision]
      properties:
        decision: { $ref: '#/components/schemas/Decision' }
        comment: { type: string, maxLength: 2000, x-go-type-skip-optional-pointer: true }
    TaskType:
      type: string
      enum: [important, handover, approval]
    TaskGroup:
      type: string
      description: |
        | Type | `for_me` | `waiting` |
        |---|---|---|
        | `important` | An unconfirmed recipient | Its sender and marker, until all confirm |
        | `handover` | The assignee while `open` or `accepted`; the sender while `declined` | The sender while `open` or `accepted` |
        | `approval` | A pending approver | The sender while `pending` |
      enum: [for_me, waiting]
    Task:
      type: object
      description: |
        Only `task:update` changes a task, also when the user leaves the room or the message is
        hidden (which ends only a `waiting` task) or deleted. The room's name is in the room list. The badge counts `for_me`. Display
        order: overdue handovers by ascending `handover.dueAt`, then the rest by descending
        `createdAt`, then by `id`. The client applies it with its own clock.
      required: [id, type, group, roomId, message, createdAt]
      properties:
        id: { type: string, description: The type and the message's ID. }
        type: { $ref: '#/components/schemas/TaskType' }
        group: { $ref: '#/components/schemas/TaskGroup' }
        roomId: { type: string }
        message: { $ref: '#/components/schemas/MessagePreview' }
        createdAt:
          type: string
          description: When the message was sent or marked important.
          format: date-time
        handover: { $ref: '#/components/schemas/Handover' }
        approval: { $ref: '#/components/schemas/Approval' }
        progress: { $ref: '#/components/schemas/ConfirmationProgress' } # For `important` in `waiting`.
    TaskList:
      type: object
      required: [tasks, userSeq, users]
      properties:
        tasks: { type: array, items: { $ref: '#/components/schemas/Task' } }
        userSeq: { $ref: '#/components/schemas/UserSeq' }
        users: { $ref: '#/components/schemas/ReferencedProfiles' }

    ChecklistItem:
      type: object
      required: [id, text, position, done]
      properties:
        id: { type: string }
        text: { type: string }
        position:
          type: integer
          description: Unique in the checklist, which is sorted by it.
        done: { type: boolean }
        doneBy: { type: string }
        doneAt: { type: string, description: The time of the tap., format: date-time }
        receivedAt:
          type: string
          description: When the tap reached the server.
          format: date-time
        photo: { $ref: '#/components/schemas/Attachment' }
    Checklist:
      type: object
      required: [runId, items]
      properties:
        runId: { type: string, description: Changes with each reset. }
        items: { type: array, items: { $ref: '#/components/schemas/ChecklistItem' } }
    ChecklistSnapshot:
      type: object
      required: [runId, items, seq, users]
      properties:
        runId: { type: string }
        items: { type: array, items: { $ref: '#/components/schemas/ChecklistItem' } }
        seq: { $ref: '#/components/schemas/RoomSeq' }
        users: { $ref: '#/components/schemas/ReferencedProfiles' }
    AddChecklistItemRequest:
      type: object
      required: [text]
      properties:
        clientRequestId: { $ref: '#/components/schemas/ClientRequestId' }
        text: { type: string, maxLength: 200 }
    ChecklistItemRequest:
      type: object
      required: [text]
      properties:
        text: { type: string, maxLength: 200 }
    MoveChecklistItemRequest:
      type: object
      properties:
        afterItemId:
          type: string
          description: The item that will precede it. Omit it for the top.
          x-go-type-skip-optional-pointer: true
    ResetChecklistRequest:
      type: object
      required: [runId]
      properties:
        runId: { type: string }
    TickRequest:
      type: object
      required: [clientTickId, runId, done]
      properties:
        clientTickId: { $ref: '#/components/schemas/ClientRequestId' }
        runId: { type: string }
        done: { type: boolean }
        tappedAt:
          type: string
          description: The time of the tap, clamped to at most now. Now when omitted.
          format: date-time
        photoId:
          type: string
          description: With `done`, an image that replaces the photo. Empty removes it.
    ChecklistRun:
      type: object
      description: The items as they were at the reset.
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ChecklistItem' } }

    NoteSummary:
      type: object
      required: [id, authorId, title, excerpt, version, updatedAt]
      properties:
        id: { type: string }
        authorId: { type: string }
        title: { type: string }
        excerpt: { type: string, description: About the first 200 characters of the body. }
        version: { type: integer, format: int64 }
        updatedAt: { type: string, format: date-time }
    Note:
      type: object
      required: [id, roomId, authorId, title, body, version, updatedAt]
      properties:
        id: { type: string }
        roomId: { type: string }
        authorId: { type: string }
        title: { type: string }
        body: { type: string }
        version: { type: integer, format: int64 }
        updatedAt: { type: string, format: date-time }
    NoteList:
      type: object
      required: [notes, seq, users]
      properties:
        notes:
          type: array
          description: By descending `updatedAt`, then descending `id`.
          items: { $ref: '#/components/schemas/NoteSummary' }
        seq: { $ref: '#/components/schemas/RoomSeq' }
        users: { $ref: '#/components/schemas/ReferencedProfiles' }
    CreateNoteRequest:
      type: object
      required: [title, body]
      properties:
        clientRequestId: { $ref: '#/components/schemas/ClientRequestId' }
        title: { type: string, maxLength: 200 }
        body: { type: string, maxLength: 100000 }
    UpdateNoteRequest:
      type: object
      required: [title, body, version]
      properties:
        title: { type: string, maxLength: 200 }
        body: { type: string, maxLength: 100000 }
        version: { type: integer, description: The version that was edited., format: int64 }
    Album:
      type: object
      required: [id, roomId, authorId, name, photoCount, version, updatedAt]
      properties:
        id: { type: string }
        roomId: { type: string }
        authorId: { type: string }
        name: { type: string }
        photoCount: { type: integer }
        cover: { $ref: '#/components/schemas/Attachment' } # The latest photo.
        version:
          type: integer
          description: Grows with each change of its name, photos or captions.
          format: int64
        updatedAt: { type: string, format: date-time }
    AlbumList:
      type: object
      required: [albums, seq, users]
      properties:
        albums:
          type: array
          description: By descending `updatedAt`, then descending `id`.
          items: { $ref: '#/components/schemas/Album' }
        seq: { $ref: '#/components/schemas/RoomSeq' }
        users: { $ref: '#/components/schemas/ReferencedProfiles' }
    AlbumPhoto:
      type: object
      required: [id, authorId, attachment, createdAt]
      properties:
        id: { type: string }
        authorId: { type: string }
        clientRequestId: { $ref: '#/components/schemas/ClientRequestId' } # Of the request that added it.
        attachment: { $ref: '#/components/schemas/Attachment' }
        caption: { type: string }
        createdAt: { type: string, format: date-time }
    AlbumDetail:
      type: object
      required: [album, photos, users]
      properties:
        album: { $ref: '#/components/schemas/Album' }
        photos:
          type: array
          description: Oldest first.
          items: { $ref: '#/components/schemas/AlbumPhoto' }
        users: { $ref: '#/components/schemas/ReferencedProfiles' }
    CreateAlbumRequest:
      type: object
      required: [name]
      properties:
        clientRequestId: { $ref: '#/components/schemas/ClientRequestId' }
        name: { type: string, maxLength: 200 }
    AlbumRequest:
      type: object
      required: [name]
      properties:
        name: { type: string, maxLength: 200 }
    NewAlbumPhoto:
      type: object
      required: [attachmentId]
      properties:
        attachmentId: { type: string }
        caption: { type: string, maxLength: 1000, x-go-type-skip-optional-pointer: true }
    AddAlbumPhotosRequest:
      type: object
      required: [photos]
      properties:
        clientRequestId: { $ref: '#/components/schemas/ClientRequestId' }
        photos:
          type: array
          items: { $ref: '#/components/schemas/NewAlbumPhoto' }
          minItems: 1
          maxItems: 20
    CaptionRequest:
      type: object
      required: [caption]
      properties:
        caption: { type: string, description: Empty removes it., maxLength: 1000 }
    SearchResultType:
      type: string
      enum: [note, album, photo]
    Snippet:
      type: object
      description: A verbatim part of the original text, with the range of the first match in it.
      required: [text, start, length]
      properties:
        text: { type: string, description: Starts or ends with … where it is cut. }
        start: { type: integer }
        length: { type: integer }
    SearchResult:
      type: object
      required: [type, id, title, isTitleMatch, snippet, updatedAt]
      properties:
        type: { $ref: '#/components/schemas/SearchResultType' }
        id:
          type: string
          description: The ID of the note, album or photo.
        albumId: { type: string, description: For `album` and `photo`. }
        title: { type: string, description: The note's title or the album's name. }
        isTitleMatch:
          type: boolean
          description: Whether `snippet` is of the title rather than of a body or caption.
        snippet: { $ref: '#/components/schemas/Snippet' }
        attachment: { $ref: '#/components/schemas/Attachment' } # The photo, or the album's cover.
        updatedAt: { type: string, format: date-time }
    SearchResultList:
      type: object
      required: [results, hasMore]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/SearchResult' } }
        hasMore: { type: boolean }

    RecordType:
      type: string
      enum: [handover, approval, important, checklist]
    RecordState:
      type: string
      description: |
        A `HandoverState` or an `ApprovalState`; `unconfirmed` or `confirmed` (by all) for
        `important`; `incomplete` or `completed` (every item ticked) for `checklist`.
      enum:
        - open
        - accepted
        - declined
        - done
        - cancelled
        - pending
        - approved
        - rejected
        - withdrawn
        - unconfirmed
        - confirmed
        - incomplete
        - completed
    WorkRecord:
      type: object
      required: [id, type, state, authorId, createdAt]
      properties:
        id: { type: string }
        type: { $ref: '#/components/schemas/RecordType' }
        state: { $ref: '#/components/schemas/RecordState' }
        authorId:
          type: string
          description: The sender, or the admin who reset the checklist.
        createdAt: { type: string, format: date-time }
        message: { $ref: '#/components/schemas/Message' } # Absent for `checklist`, and for an approval whose message is deleted.
        approval: { $ref: '#/components/schemas/Approval' } # For every `approval`.
        checklistRun: { $ref: '#/components/schemas/ChecklistRun' }
    RecordPage:
      type: object
      required: [records, users]
      properties:
        records: { type: array, items: { $ref: '#/components/schemas/WorkRecord' } }
        nextCursor: { type: integer, description: Absent on the last page., format: int64 }
        users: { $ref: '#/components/schemas/ReferencedProfiles' }
    TimeZone:
      type: string
      description: An IANA name. `Asia/Bangkok` when omitted or unknown.
      maxLength: 100
    SummaryRange:
      type: string
      enum: [last_100, last_300, last_500, since_read]
    SummaryRequest:
      type: object
      required: [range]
      properties:
        range: { $ref: '#/components/schemas/SummaryRange' }
        afterSeq:
          type: integer
          description: For `since_read`, the `lastReadSeq` from before the room was opened. The stored marker when omitted.
          format: int64
          minimum: 0
        timeZone: { $ref: '#/components/schemas/TimeZone' }
    Summary:
      type: object
      description: Model output. Show it as plain text.
      required:
        - id
        - range
        - text
        - messageCount
        - fromMessageId
        - toMessageId
        - createdAt
        - remainingCount
      properties:
        id: { type: string }
        range: { $ref: '#/components/schemas/SummaryRange' }
        text: { type: string }
        messageCount: { type: integer }
        fromMessageId: { type: string }
        toMessageId: { type: string }
        createdAt: { type: string, format: date-time }
        remainingCount: { type: integer, description: The requests left of 10 in 24 hours. }
    SummaryStatus:
      type: object
      required: [isConfigured, remainingCount]
      properties:
        isConfigured: { type: boolean }
        remainingCount: { type: integer }
        retryAfterSeconds: { type: integer, description: Present when `remainingCount` is 0. }
        latest: { $ref: '#/components/schemas/Summary' } # Absent once a message in its range is deleted.

    BlockList:
      type: object
      required: [blocked, userSeq]
      properties:
        blocked: { type: array, items: { $ref: '#/components/schemas/Profile' } }
        userSeq: { $ref: '#/components/schemas/UserSeq' }
    ReportReason:
      type: string
      enum: [spam, abuse, scam, other]
    ReportRequest:
      type: object
      required: [userId, reason]
      properties:
        userId: { type: string }
        messageId:
          type: string
          description: A message that this user sent in one of the caller's rooms.
        reason: { $ref: '#/components/schemas/ReportReason' }
        note: { type: string, maxLength: 2000, x-go-type-skip-optional-pointer: true }
    ChangePasswordRequest:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, minLength: 1, maxLength: 128 }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    ChangePhoneRequest:
      type: object
      required: [phone, password]
      properties:
        phone: { type: string, maxLength: 40 }
        password: { type: string, minLength: 1, maxLength: 128 }
    DeleteAccountRequest:
      type: object
      required: [confirmation]
      properties:
        confirmation:
          type: string
          description: The word DELETE, in any case (`invalid_value`).
          maxLength: 40
    ShareCode:
      type: object
      description: |
        `url` is `nangan://<kind>/<code>`, where the kind is `contact` or `invite`. `webUrl` is
        `<server>/open/<kind>/<code>`, a page that opens `url`. Share `webUrl` and put it in the QR
        code, because chat and camera apps do not open other schemes. The scanner accepts both.
      required: [code, url, webUrl]
      properties:
        code: { type: string, description: Capital letters and digits. }
        url: { type: string }
        webUrl: { type: string }
    CodeRequest:
      type: object
      required: [code]
      properties:
        code: { type: string, maxLength: 200 }
    InvitePreview:
      type: object
      required: [roomId, name, memberCount, isMember, admins]
      properties:
        roomId: { type: string }
        name: { type: string }
        memberCount: { type: integer }
        isMember: { type: boolean }
        admins: { type: array, items: { $ref: '#/components/schemas/Profile' } }
    CreateDesktopLinkRequest:
      type: object
      required: [deviceName]
      properties:
        deviceName: { $ref: '#/components/schemas/DeviceName' }
    DesktopLink:
      type: object
      required: [token, secret, url, expiresInSeconds]
      properties:
        token: { type: string }
        secret: { type: string, description: Stays on the computer. It is never in the QR code. }
        url:
          type: string
          description: '`nangan://desktop/<token>`, the content of the QR code.'
        expiresInSeconds: { type: integer }
    DesktopTokenRequest:
      type: object
      required: [token]
      properties:
        token: { type: string, maxLength: 200 }
    DesktopLinkPreview:
      type: object
      required: [deviceName, expiresInSeconds]
      properties:
        deviceName: { type: string }
        expiresInSeconds: { type: integer }
    CollectDesktopSessionRequest:
      type: object
      required: [token, secret]
      properties:
        token: { type: string, maxLength: 200 }
        secret: { type: string, maxLength: 200 }
    DesktopLinkState:
      type: string
      enum: [pending, approved]
    DesktopLinkStatus:
      type: object
      required: [state]
      properties:
        state: { $ref: '#/components/schemas/DesktopLinkState' }
        session: { $ref: '#/components/schemas/Session' } # Present when it is `approved`.

    CallState:
      type: string
      description: |
        A direct call is `ringing` for up to 45 seconds, then `active` and `ended`; or `declined`; or
        `missed` (no answer, or the caller hung up); or `busy` at once. A group call is `active`
        from its start, and `ended` when its last participant leaves.
      enum: [ringing, active, ended, missed, declined, busy]
    Call:
      type: object
      description: |
        The line in a direct chat, or the card in a group. Offer Join while a group call is `active`.
        Deleting its message ends the call.
      required: [id, roomId, kind, state, startedBy, startedAt, participantIds, attendeeIds]
      properties:
        id: { type: string, description: The ID of its message. }
        roomId: { type: string }
        kind: { $ref: '#/components/schemas/RoomType' }
        state: { $ref: '#/components/schemas/CallState' }
        startedBy: { type: string }
        calleeId: { type: string, description: Direct calls only. }
        startedAt: { type: string, format: date-time }
        answeredAt: { type: string, format: date-time, description: When it became `active`. }
        endedAt: { type: string, format: date-time }
        durationSec: { type: integer, description: Present when it is `ended`. }
        participantIds:
          type: array
          description: The users who are in it now, at most 8.
          items: { type: string }
        attendeeIds:
          type: array
          description: The users who have been in it.
          items: { type: string }
    CallParticipant:
      type: object
      required: [peerId, userId, muted, connected]
      properties:
        peerId: { type: string, description: New with each join. Key peer connections by it. }
        userId: { type: string }
        muted: { type: boolean }
        connected:
          type: boolean
          description: False while its socket is away. It is dropped after 30 seconds of that.
    CallEndReason:
      type: string
      description: |
        | Reason | Meaning |
        |---|---|
        | `ended` | The call is over; `call.state` says how |
        | `left` | This device left a group call that goes on |
        | `answered_elsewhere` | Another device of this user answered or took over |
        | `removed` | Removal from the room, a block or a 30-second disconnection |
      enum: [ended, left, answered_elsewhere, removed]
    CallSession:
      type: object
      description: |
        A call as one device sees it, whole in every event and result. Ignore a copy whose `version`
        is lower than one already applied for that `call.id`. With `endReason`, stop ringing, close
        all peer connections and release the microphone. Otherwise the device participates if
        `selfPeerId` is present, and must ring if it is absent.

        **Start.** Get the microphone first. `call:invite` starts a call, or joins the room's live
        one, so two users who call each other at once get one `active` call; the device may ring
        for an instant before its result arrives. A busy callee gives a result with state `busy` and
        an `endReason`. `call:join` answers a direct call or joins a group call. In a group, joining
        from a second device moves the call there. Refusals: `room_not_found`, `call_not_found`,
        `call_ended`, `call_full`, `call_in_progress` (the user is in another call),
        `call_answered_elsewhere`, `user_not_found` (deleted), `user_blocked` (the user has blocked
        the callee or a participant), `user_unavailable` (the reverse; do not name a block) and
        `rate_limited`.

        **End.** `call:end` declines, cancels or leaves, and is idempotent. Leaving a direct call
        ends it. It changes nothing on a device that neither rings nor participates. A user who
        blocks another participant leaves the call.

        **Offers.** Keep one peer connection for each other element of `participants`, and close
        those whose `peerId` is gone. Of each pair, the one later in `participants` makes every
        offer, so a joiner offers to everyone and a callee offers to the caller. If `selfPeerId`
        changes, close all peer connections and start again. Queue candidates until the remote
        description is set, and signals until the session that names their sender is applied.

        **Recovery.** To restart ICE, the offering side sends a new offer, and the other side sends
        `restart` to ask for one. Signals are not stored, so do this for each peer connection that
        is not connected when the device's socket returns or a peer becomes `connected` again. Calls
        survive a server restart under the 30-second rule. A device that connects gets `call:invite`
        or `call:join` for its call. Also emit `call:sync` after each connection: without `session`,
        the local call is over. Send `call:mute` again if `muted` differs. An app that is listed as
        a participant but has lost its call, as after a crash, must emit `call:end`, or `call:join`
        for a new `peerId`.
      required: [call, version, participants, users]
      properties:
        call: { $ref: '#/components/schemas/Call' }
        version: { type: integer, format: int64 }
        participants:
          type: array
          description: In joining order.
          items: { $ref: '#/components/schemas/CallParticipant' }
        selfPeerId: { type: string }
        ice: { $ref: '#/components/schemas/IceConfiguration' } # Present with `selfPeerId`.
        endReason: { $ref: '#/components/schemas/CallEndReason' }
        users: { $ref: '#/components/schemas/ReferencedProfiles' }
    IceConfiguration:
      type: object
      description: |
        An `RTCConfiguration`. `iceServers` is empty when the operator has set none. Credentials
        last 24 hours.
      required: [iceServers, iceTransportPolicy]
      properties:
        iceServers: { type: array, items: { $ref: '#/components/schemas/IceServer' } }
        iceTransportPolicy: { $ref: '#/components/schemas/IceTransportPolicy' }
    IceTransportPolicy: { type: string, enum: [all, relay] }
    IceServer:
      type: object
      required: [urls]
      properties:
        urls: { type: array, items: { type: string } }
        username: { type: string }
        credential: { type: string }
    CallInviteRequest:
      type: object
      required: [roomId]
      properties:
        roomId: { type: string }
    CallRequest:
      type: object
      required: [callId]
      properties:
        callId: { type: string }
    CallMuteRequest:
      type: object
      description: Only a participating device may send it (`call_not_found`). A join starts unmuted.
      required: [callId, muted]
      properties:
        callId: { type: string }
        muted: { type: boolean }
    CallSignalType: { type: string, enum: [offer, answer, candidate, restart] }
    CallSignal:
      type: object
      description: |
        Relayed in order between two participating devices. Refusals: `call_not_found` (this device
        does not participate) and `call_peer_unavailable` (the peer has left or is disconnected).
      required: [callId, toPeerId, type]
      properties:
        callId: { type: string }
        toPeerId: { type: string }
        fromPeerId: { type: string, description: Always set by the server. }
        type: { $ref: '#/components/schemas/CallSignalType' }
        sdp: { type: string, maxLength: 32000, description: For `offer` and `answer`. }
        candidate: { $ref: '#/components/schemas/IceCandidate' }
    IceCandidate:
      type: object
      required: [candidate]
      properties:
        candidate: { type: string, maxLength: 2000 }
        sdpMid: { type: string, maxLength: 100, nullable: true }
        sdpMLineIndex: { type: integer, nullable: true }
    CallSyncResult:
      type: object
      properties:
        session: { $ref: '#/components/schemas/CallSession' } # Absent when the device neither rings nor participates.

    GameName:
      type: string
      enum:
        - checkers
        - othello
        - gomoku
        - tic_tac_toe
        - connect_four
        - dots_and_boxes
        - mancala
        - battleship
        - nine_mens_morris
        - chinese_chess
    GameVariant:
      type: string
      description: Checkers only, where it defaults to `thai` for a Thai-language inviter, else `english`.
      enum: [english, thai]
    GameStatus: { type: string, enum: [invited, playing, finished, declined, cancelled] }
    GameAction:
      type: string
      description: |
        | Action | Who | From | To |
        |---|---|---|---|
        | `accept` | Opponent | `invited` | `playing` |
        | `decline` | Opponent | `invited` | `declined` |
        | `cancel` | Inviter | `invited` | `cancelled` |
        | `resign` | Either | `playing` | `finished` |

        A player who leaves the room cancels an invitation, or resigns.
      enum: [accept, decline, cancel, resign]
    Game:
      type: object
      description: The card, which every member sees. Only its players can open the board.
      required: [id, roomId, name, status, inviterId, opponentId, playerIds, turnUserIds]
      properties:
        id: { type: string, description: The ID of its message. }
        roomId: { type: string }
        name: { $ref: '#/components/schemas/GameName' }
        variant: { $ref: '#/components/schemas/GameVariant' }
        status: { $ref: '#/components/schemas/GameStatus' }
        inviterId: { type: string }
        opponentId: { type: string, description: The invited user. }
        playerIds:
          type: array
          description: The users of player 0 and player 1.
          items: { type: string }
        turnUserIds:
          type: array
          description: Who can move. Both in battleship placement, and none unless it is `playing`.
          items: { type: string }
        winnerId: { type: string, description: Absent from a `finished` game that is a draw. }
        endReason: { $ref: '#/components/schemas/GameEndReason' }
        rematchId: { type: string, description: The latest rematch of this game. }
    GameSession:
      type: object
      description: A game as one player sees it. Of two copies, the higher `version` is current.
      required: [game, version, users]
      properties:
        game: { $ref: '#/components/schemas/Game' }
        version: { type: integer, format: int64 }
        view: { $ref: '#/components/schemas/GameView' } # Present when it is `playing` or `finished`.
        users: { $ref: '#/components/schemas/ReferencedProfiles' }
    GameEndReason:
      type: string
      enum:
        - resignation
        - line
        - board_full
        - score
        - no_pieces
        - too_few_pieces
        - no_moves
        - fleet_sunk
        - checkmate
        - perpetual_check
        - repetition
        - move_limit
    GamePhase: { type: string, enum: [placement, play, finished] }
    GameMove:
      type: array
      description: A path of cell indexes, or one button code (-1 pass, -2 shuffle, -3 ready).
      maxItems: 64
      items: { type: integer }
    GameCapture:
      type: object
      required: [index, value]
      properties:
        index: { type: integer }
        value: { type: integer }
    GameMoveRecord:
      type: object
      required: [player, path]
      properties:
        player: { type: integer }
        path: { $ref: '#/components/schemas/GameMove' }
        captures: { type: array, items: { $ref: '#/components/schemas/GameCapture' } }
        affectedCells: { type: array, items: { type: integer } }
        sweeps: { type: array, items: { $ref: '#/components/schemas/GameCapture' } }
        isPromotion: { type: boolean, x-go-type-skip-optional-pointer: true }
    GameOutcome:
      type: object
      required: [winner, reason]
      properties:
        winner: { type: integer, description: A player index or -1 for a draw. }
        reason: { $ref: '#/components/schemas/GameEndReason' }
    GameView:
      type: object
      description: Each package in server/internal/game documents its cells and moves.
      required: [viewer, phase, activePlayers, cells, legalMoves]
      properties:
        viewer: { type: integer }
        phase: { $ref: '#/components/schemas/GamePhase' }
        activePlayers: { type: array, items: { type: integer } }
        cells: { type: array, items: { type: integer } }
        legalMoves: { type: array, items: { $ref: '#/components/schemas/GameMove' } }
        lastMove: { $ref: '#/components/schemas/GameMoveRecord' }
        outcome: { $ref: '#/components/schemas/GameOutcome' }
        scores: { type: array, items: { type: integer } }
        reserves: { type: array, items: { type: integer } }
        winningCells: { type: array, items: { type: integer } }
        checkedCells: { type: array, items: { type: integer } }
        ships: { type: array, items: { type: array, items: { type: integer } } }
    CreateGameRequest:
      type: object
      required: [clientMessageId, name, opponentId]
      properties:
        clientMessageId: { $ref: '#/components/schemas/ClientMessageId' }
        name: { $ref: '#/components/schemas/GameName' }
        variant: { $ref: '#/components/schemas/GameVariant' }
        opponentId: { type: string, description: Another member; in a direct room the peer. }
    GameActionRequest:
      type: object
      required: [action]
      properties:
        action: { $ref: '#/components/schemas/GameAction' }
    GameMoveRequest:
      type: object
      required: [version, move]
      properties:
        version: { type: integer, format: int64, description: That of the session on screen. }
        move: { $ref: '#/components/schemas/GameMove' }
    RematchRequest:
      type: object
      required: [clientMessageId]
      properties:
        clientMessageId: { $ref: '#/components/schemas/ClientMessageId' }

    Voice:
      type: object
      description: |
        Makes a message a voice message. Upload the recording like any file, and send it as the only
        element of `attachmentIds`; `text` is ignored. It must be AAC in MP4 or, from a browser, PCM
        WAV (`audio_required`). Both download inline, with ranges. Stop recording at 5 minutes;
        more than a second over gives `voice_too_long`.
      required: [durationMs, waveform]
      properties:
        durationMs: { type: integer, minimum: 1 }
        waveform:
          type: array
          description: Evenly spaced loudness levels.
          minItems: 1
          maxItems: 100
          items: { type: integer, minimum: 0, maximum: 100 }
    ReactionType:
      type: string
      description: In order 👍 ❤️ 😂 😮 😢 🙏.
      enum: [like, love, laugh, surprised, sad, thanks]
    Reaction:
      type: object
      required: [type, userIds]
      properties:
        type: { $ref: '#/components/schemas/ReactionType' }
        userIds:
          type: array
          description: Earliest first. The client leaves out the users whom the viewer has blocked.
          items: { type: string }
    ReactionRequest:
      type: object
      description: Omit `type` to remove the reaction.
      properties:
        type: { $ref: '#/components/schemas/ReactionType' }
    EditMessageRequest:
      type: object
      required: [text]
      properties:
        text:
          { type: string, maxLength: 10000, description: Stored verbatim. It must not be blank. }
        mentions: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Mention' } }
    ReadMarker:
      type: object
      description: |
        The user has read a message when `seq` is at least the message's, `joinedAt` is not after
        its `createdAt`, and they are not its sender. Show receipts on the viewer's own messages.
      required: [userId, seq, joinedAt]
      properties:
        userId: { type: string }
        seq: { type: integer, format: int64 }
        joinedAt: { type: string, format: date-time }
    ReadMarkerList:
      type: object
      description: |
        A `read:update` holds only the markers that moved, and a room gets at most two a second.
        Keep the higher `seq` for each user, also against a response that was in flight, and ignore
        the viewer's own marker. The server leaves out users across a block.
      required: [roomId, markers, users]
      properties:
        roomId: { type: string }
        markers: { type: array, items: { $ref: '#/components/schemas/ReadMarker' } }
        users: { $ref: '#/components/schemas/ReferencedProfiles' }
    TypingRequest:
      type: object
      description: Emit it while the user types, at most every 3 seconds. Never queue it.
      required: [roomId]
      properties:
        roomId: { type: string }
    TypingUpdate:
      type: object
      description: |
        The users who typed since the previous event; a room gets at most two a second. Show each
        for 6 seconds or until their next `message:new`, and ignore the viewer. The server leaves
        out users across a block.
      required: [roomId, users]
      properties:
        roomId: { type: string }
        users: { type: array, items: { $ref: '#/components/schemas/Profile' } }
    MessageMatch:
      type: object
      required: [snippet, isFileName]
      properties:
        snippet: { $ref: '#/components/schemas/Snippet' }
        isFileName: { type: boolean, description: Whether `snippet` is of an attachment's name. }
    MessageSearchPage:
      type: object
      required: [messages, matches, users]
      properties:
        messages: { type: array, items: { $ref: '#/components/schemas/Message' } }
        matches:
          type: array
          description: The match in the element of `messages` at the same index.
          items: { $ref: '#/components/schemas/MessageMatch' }
        nextCursor: { type: string, description: Absent on the last page. }
        users: { $ref: '#/components/schemas/ReferencedProfiles' }
