openapi: 3.0.3
info:
  title: Nangan API
  version: 1.0.0
  description: |
    JSON in camelCase with RFC 3339 UTC times. String lengths count Unicode code points.

    An operation needs the bearer token of a fully onboarded account, unless it has `security: []`
    (public) or `x-onboarding: true` (any session).

    Socket.IO is served at `/socket.io/`, WebSocket transport only, with the token in the
    handshake's `auth.token`. Every `RoomChange` and `UserChange` is emitted under the event name
    in its `type`. A `Notification` is emitted as `notification`, and the client acknowledges it.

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
      summary: Creates a session for a new device.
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
        Quotes of it stay, because they belong to other messages. A hidden important message no
        longer notifies the caller, and does not count as confirmed.
      responses:
        '204': { description: The message is hidden. }
        default: { $ref: '#/components/responses/Error' }
  /messages/{messageId}/important:
    parameters:
      - $ref: '#/components/parameters/MessageId'
    put:
      operationId: markImportant
      summary: Marks a sent message important. Its sender or an admin may. Idempotent and final.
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
        photo needs any session. Anyone else gets 404 `attachment_not_found`. Images are served
        without location data, so their length and hash can differ from the upload's.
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

components:
  securitySchemes:
    session: { type: http, scheme: bearer }

  parameters:
    RoomId: { name: roomId, in: path, required: true, schema: { type: string } }
    MessageId: { name: messageId, in: path, required: true, schema: { type: string } }
    UserId: { name: userId, in: path, required: true, schema: { type: string } }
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
        - `message:update` and `message:delete` replace `lastMessage` if it has that ID.
        - `important:ack` sets `lastMessage.importance.progress` if `lastMessage` has that ID and
          an `importance`.
        - `pin:set` sets `pinnedMessage`, or removes it when the change has none.
        - `room:update` sets the fields of `RoomDetails`, and removes those that it lacks.
        - A `message:*` change without `message` only advances `seq`.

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
        unreadCount: { type: integer }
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
      required: [rooms, userSeq]
      properties:
        rooms: { type: array, items: { $ref: '#/components/schemas/Room' } }
        userSeq: { $ref: '#/components/schemas/UserSeq' }
    CreateRoomRequest:
      type: object
      required: [type, memberIds]
      properties:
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
      description: '`media` has only images and videos, and `file` any other attachments. Both can have `text`.'
      enum: [text, media, file, system]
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
        senderId: { type: string, description: "For a system message, the user who acted." }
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
        deletedForAll:
          type: boolean
          description: When true, `kind` is `text` and there is no text, attachment, quote or importance.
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
      description: A range of `text`, screened when it was sent. Open `url`, never the text.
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
        receivedAt: { type: string, format: date-time, description: When the tap reached the server. }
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
        | `withdraw` | Shows nothing and removes notifications | Yes |
      enum: [message, mention, important, reminder, unconfirmed, withdraw]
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
    RoomChange:
      type: object
      description: |
        One entry of a room's log, with the state that its entity has when the entry is read.

        | `type` | `entityId` | State |
        |---|---|---|
        | `message:new` | Message | `message` |
        | `message:update` | Message | `message`. Replace a cached copy; never insert it |
        | `message:delete` | Message | `message`, with `deletedForAll`. The same rule |
        | `important:ack` | Message | `progress`, for a cached copy that has an `importance` |
        | `pin:set` | Room | `pinnedMessage`, absent when there is no pin |
        | `room:update` | Room | `details` |
        | `member:update` | User | `member`, absent when the user is not a member |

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
        progress: { $ref: '#/components/schemas/ConfirmationProgress' }
        pinnedMessage: { $ref: '#/components/schemas/MessagePreview' }
        details: { $ref: '#/components/schemas/RoomDetails' }
        member: { $ref: '#/components/schemas/Member' }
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
    UserChange:
      type: object
      description: |
        One entry of a user's log, with the state that its entity has when the entry is read.

        | `type` | `entityId` | State |
        |---|---|---|
        | `account:update` | The user | `account` |
        | `profile:update` | A contact, or a present or past member of one of the user's rooms | `profile` |
        | `presence:status` | As `profile:update`, when only the status changed | `profile` |
        | `contact:update` | User | `profile`, absent when that user is not a contact |
        | `membership:update` | Room | `room`, absent when the user is not a member |
        | `message:hide` | Message | `roomId`. Remove the message from the cache, and ignore copies of it in responses that were in flight. A `membership:update` follows |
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
    UserChangePage:
      type: object
      required: [changes, hasMore]
      properties:
        changes: { type: array, items: { $ref: '#/components/schemas/UserChange' } }
        hasMore: { type: boolean }
