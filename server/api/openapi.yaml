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
    in its `type`.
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
      summary: Returns the newest messages that precede `before`, oldest first.
      parameters:
        - name: before
          in: query
          description: A message's `seq`. Omit it for the newest page.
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

components:
  securitySchemes:
    session: { type: http, scheme: bearer }

  parameters:
    RoomId: { name: roomId, in: path, required: true, schema: { type: string } }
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
          the message is the viewer's own or a system message.
        - `room:update` sets the fields of `RoomDetails`.
      required:
        [id, type, memberCount, role, muted, seq, lastReadSeq, unreadCount, lastActivityAt, users]
      properties:
        id: { type: string }
        type: { $ref: '#/components/schemas/RoomType' }
        name: { type: string, description: Groups only. }
        peerId: { type: string, description: The other member of a direct room. }
        memberCount: { type: integer }
        role: { $ref: '#/components/schemas/Role' }
        muted: { type: boolean }
        seq: { $ref: '#/components/schemas/RoomSeq' }
        lastReadSeq: { type: integer, format: int64 }
        unreadCount: { type: integer }
        lastMessage: { $ref: '#/components/schemas/Message' }
        lastActivityAt: { type: string, format: date-time }
        users: { $ref: '#/components/schemas/ReferencedProfiles' }
    RoomDetails:
      type: object
      description: The fields of `Room` that can change and are the same for every member.
      required: [memberCount]
      properties:
        name: { type: string }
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

    MessageKind: { type: string, enum: [text, system] }
    Message:
      type: object
      description: A message is the same for every member.
      required: [id, roomId, seq, senderId, kind, createdAt]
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
        system: { $ref: '#/components/schemas/SystemEvent' }
        createdAt: { type: string, format: date-time }
    SystemEventCode:
      type: string
      enum:
        - group_created
        - group_renamed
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
        text: { type: string, maxLength: 10000, x-go-type-skip-optional-pointer: true }

    RoomChangeType: { type: string, enum: ['message:new', 'room:update', 'member:update'] }
    RoomChange:
      type: object
      description: |
        One entry of a room's log, with the state that its entity has when the entry is read.

        | `type` | `entityId` | State |
        |---|---|---|
        | `message:new` | Message | `message` |
        | `room:update` | Room | `details` |
        | `member:update` | User | `member`, absent when the user is not a member |
      required: [log, roomId, seq, type, entityId, users]
      properties:
        log: { type: string, enum: [room] }
        roomId: { type: string }
        seq: { type: integer, format: int64, description: Starts at 1 and has no gaps. }
        type: { $ref: '#/components/schemas/RoomChangeType' }
        entityId: { type: string }
        message: { $ref: '#/components/schemas/Message' }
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
      enum: ['account:update', 'profile:update', 'contact:update', 'membership:update']
    UserChange:
      type: object
      description: |
        One entry of a user's log, with the state that its entity has when the entry is read.

        | `type` | `entityId` | State |
        |---|---|---|
        | `account:update` | The user | `account` |
        | `profile:update` | A contact, or a present or past member of one of the user's rooms | `profile` |
        | `contact:update` | User | `profile`, absent when that user is not a contact |
        | `membership:update` | Room | `room`, absent when the user is not a member |
      required: [log, seq, type, entityId]
      properties:
        log: { type: string, enum: [user] }
        seq: { type: integer, format: int64, description: Starts at 1 and has no gaps. }
        type: { $ref: '#/components/schemas/UserChangeType' }
        entityId: { type: string }
        account: { $ref: '#/components/schemas/User' }
        profile: { $ref: '#/components/schemas/Profile' }
        room: { $ref: '#/components/schemas/Room' }
    UserChangePage:
      type: object
      required: [changes, hasMore]
      properties:
        changes: { type: array, items: { $ref: '#/components/schemas/UserChange' } }
        hasMore: { type: boolean }
