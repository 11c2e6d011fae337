paths:
  /passkeys:
    get:
      operationId: listPasskeys
      summary: The caller's passkeys, oldest first.
      x-access: member
      responses:
        '200':
          description: At most 10 passkeys.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Passkey' } }
    post:
      operationId: registerPasskey
      summary: Store the credential that an authenticator created for a challenge.
      x-access: member
      x-max-body-bytes: 65536
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [challengeId, credential, name]
              properties:
                challengeId: { type: string, format: uuid }
                credential: { $ref: '#/components/schemas/PasskeyJson' }
                name: { type: string, minLength: 1, maxLength: 60, description: The device that created it. }
      responses:
        '201':
          description: The passkey.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Passkey' }
  /passkeys/challenge:
    post:
      operationId: beginPasskeyRegistration
      summary: Issue the options for creating a passkey.
      x-access: member
      responses:
        '200':
          description: The challenge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PasskeyChallenge' }
  /passkeys/{passkeyId}:
    delete:
      operationId: deletePasskey
      summary: Remove one of the caller's passkeys.
      x-access: member
      parameters:
        - { name: passkeyId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: Removed. }
  /auth/passkey/challenge:
    post:
      operationId: beginPasskeySignIn
      summary: Issue the options for signing in. The passkey names its account, so no address is needed.
      x-access: public
      responses:
        '200':
          description: The challenge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PasskeyChallenge' }
  /auth/passkey/verify:
    post:
      operationId: verifyPasskeySignIn
      summary: Exchange a signed challenge for a session. The app receives a token, the portal a cookie.
      x-access: public
      x-max-body-bytes: 65536
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [challengeId, credential, client]
              properties:
                challengeId: { type: string, format: uuid }
                credential: { $ref: '#/components/schemas/PasskeyJson' }
                client: { $ref: '#/components/schemas/ClientKind' }
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAppSiteAssociation
      summary: The iOS apps that may use this host's passkeys.
      x-access: public
      responses:
        '200':
          description: The association file.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AppleAppSiteAssociation' }
  /.well-known/assetlinks.json:
    get:
      operationId: getAndroidAssetLinks
      summary: The Android app that may use this host's passkeys.
      x-access: public
      responses:
        '200':
          description: The association file.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/AndroidAssetLink' } }
components:
  schemas:
    Passkey:
      type: object
      required: [id, name, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        createdAt: { type: string, format: date-time }
        lastUsedAt: { type: string, format: date-time }
    PasskeyJson:
      description: Options or a credential in WebAuthn's JSON form, passed on unchanged.
      x-go-type: json.RawMessage
    PasskeyChallenge:
      description: Valid once, for five minutes.
      type: object
      required: [id, options]
      properties:
        id: { type: string, format: uuid }
        options: { $ref: '#/components/schemas/PasskeyJson' }
    AppleAppSiteAssociation:
      type: object
      required: [webcredentials]
      properties:
        webcredentials:
          type: object
          required: [apps]
          properties:
            apps: { type: array, items: { type: string } }
    AndroidAssetLink:
      type: object
      required: [relation, target]
      properties:
        relation: { type: array, items: { type: string } }
        target: { $ref: '#/components/schemas/AndroidAppTarget' }
    AndroidAppTarget:
      type: object
      required: [namespace, package_name, sha256_cert_fingerprints]
      properties:
        namespace: { type: string }
        package_name: { type: string }
        sha256_cert_fingerprints: { type: array, items: { type: string } }
