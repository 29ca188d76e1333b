openapi: 3.0.3
info:
  title: Soleira API
  version: 1.0.0
  description: >
    Accounts, catalogue and sync for the Soleira app. Money is in integer cents, calendar dates are
    YYYY-MM-DD, and instants are ISO 8601 in UTC. A request body is limited to 2 MB.
security:
  - bearerToken: []
paths:
  /health:
    get:
      operationId: getHealth
      security: []
      responses:
        '200':
          description: The database answers.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: '#/components/responses/Error' }
  /auth/login:
    post:
      operationId: signIn
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email: { type: string, maxLength: 200 }
                password: { type: string, maxLength: 200 }
      responses:
        '200':
          description: A new session. It expires 30 days after its last use.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/reset:
    post:
      operationId: requestPasswordReset
      description: Mails a single-use link, valid for one hour, to a page that sets a new password.
      security: []
      parameters:
        - name: Accept-Language
          in: header
          description: The language of the mail and the page, pt-BR (the default) or en.
          schema: { type: string }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string, maxLength: 200 }
      responses:
        '202': { description: 'The same response, whether or not the address has an account.' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: signOut
      responses:
        '204': { description: The token is revoked. }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getProfile
      responses:
        '200':
          description: The caller, with the current role and team.
          content:
            application/json:
              schema:
                type: object
                required: [user]
                properties:
                  user: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /team:
    get:
      operationId: getTeam
      description: Supervisors only.
      responses:
        '200':
          description: The members of the caller's team, including deactivated ones.
          content:
            application/json:
              schema:
                type: object
                required: [members]
                properties:
                  members: { type: array, items: { $ref: '#/components/schemas/User' } }
        default: { $ref: '#/components/responses/Error' }
  /catalog:
    get:
      operationId: getCatalog
      parameters:
        - name: since
          in: query
          description: The catalogVersion that the caller has.
          schema: { type: integer, minimum: 0 }
      responses:
        '200':
          description: The whole current catalogue. Its version is 0 before the first publication.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Catalog' }
        '204': { description: The caller has the current version. }
        default: { $ref: '#/components/responses/Error' }
  /sync:
    post:
      operationId: pushOperations
      parameters:
        - $ref: '#/components/parameters/ServerEpoch'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [ops]
              properties:
                ops:
                  type: array
                  maxItems: 50
                  items: { $ref: '#/components/schemas/Operation' }
      responses:
        '200':
          description: One result for each operation, in order.
          headers:
            Server-Epoch: { $ref: '#/components/headers/ServerEpoch' }
          content:
            application/json:
              schema:
                type: object
                required: [results]
                properties:
                  results: { type: array, items: { $ref: '#/components/schemas/OperationResult' } }
        '410': { $ref: '#/components/responses/Gone' }
        default: { $ref: '#/components/responses/Error' }
  /changes:
    get:
      operationId: getChanges
      parameters:
        - $ref: '#/components/parameters/ServerEpoch'
        - name: since
          in: query
          description: The cursor of the previous page. Omit it for a full pull.
          schema: { type: string }
      responses:
        '200':
          description: At most 1,000 changed records in the caller's scope, tombstones included.
          headers:
            Server-Epoch: { $ref: '#/components/headers/ServerEpoch' }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangePage' }
        '410': { $ref: '#/components/responses/Gone' }
        default: { $ref: '#/components/responses/Error' }
  /sales/{id}/decision:
    post:
      operationId: decideSale
      description: The same decision again returns 200, and a different one 409.
      parameters:
        - $ref: '#/components/parameters/SaleId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [decision]
              properties:
                decision: { type: string, enum: [approve, reject] }
                reason:
                  type: string
                  nullable: true
                  maxLength: 5000
                  description: Required when decision is reject.
      responses:
        '200':
          description: The decided sale.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Sale' }
        default: { $ref: '#/components/responses/Error' }
  /sales/{id}/document:
    get:
      operationId: getSaleDocument
      parameters:
        - $ref: '#/components/parameters/SaleId'
      responses:
        '200':
          description: The snapshot and signature of a signed sale.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SaleDocument' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer }
  parameters:
    SaleId:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Uuid' }
    ServerEpoch:
      name: Server-Epoch
      in: header
      description: The last epoch that the phone stored.
      schema: { type: string }
  headers:
    ServerEpoch:
      description: A random value that changes when the database is restored from a backup.
      schema: { type: string }
  responses:
    Error:
      description: A refusal or failure. Clients translate by code.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Gone:
      description: >
        Nothing was applied. After scope_changed, pull without a cursor. After server_restored,
        replay the acknowledged operations first.
      headers:
        Server-Epoch: { $ref: '#/components/headers/ServerEpoch' }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Uuid: { type: string, format: uuid }
    Instant: { type: string, format: date-time }
    CalendarDate: { type: string, format: date }
    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
    User:
      type: object
      additionalProperties: false
      required: [id, name, email, role, teamId, active, lastSyncAt]
      properties:
        id: { type: string }
        name: { type: string }
        email: { type: string }
        role: { type: string, enum: [rep, supervisor, admin] }
        teamId: { type: string, nullable: true }
        active: { type: boolean }
        lastSyncAt: { type: string, format: date-time, nullable: true }
    Session:
      type: object
      additionalProperties: false
      required: [token, expiresAt, user]
      properties:
        token: { type: string }
        expiresAt: { $ref: '#/components/schemas/Instant' }
        user: { $ref: '#/components/schemas/User' }
    Catalog:
      type: object
      additionalProperties: false
      required: [catalogVersion, regions, plans, priceBands]
      properties:
        catalogVersion: { type: integer }
        regions: { type: array, items: { $ref: '#/components/schemas/Region' } }
        plans: { type: array, items: { $ref: '#/components/schemas/Plan' } }
        priceBands: { type: array, items: { $ref: '#/components/schemas/PriceBand' } }
    Region:
      type: object
      additionalProperties: false
      required: [code, name]
      properties:
        code: { type: string }
        name: { type: string }
    Plan:
      type: object
      additionalProperties: false
      required:
        [
          id,
          name,
          operator,
          coverage,
          accommodation,
          coPay,
          regionCodes,
          waitingDays,
          networkSize,
          active,
          terms,
          catalogVersion,
        ]
      properties:
        id: { type: string }
        name: { type: string }
        operator: { type: string }
        operatorAnsNumber: { type: string, nullable: true }
        planAnsNumber: { type: string, nullable: true }
        coverage: { type: string, enum: [outpatient, hospital, full, dental] }
        accommodation: { type: string, nullable: true, enum: [ward, private, null] }
        coPay: { type: boolean }
        regionCodes: { type: array, items: { type: string } }
        waitingDays: { type: integer }
        networkSize: { type: integer }
        active: { type: boolean }
        terms: { type: string }
        catalogVersion: { type: integer }
    PriceBand:
      type: object
      additionalProperties: false
      required: [planId, region, minAge, maxAge, monthlyCents]
      properties:
        planId: { type: string }
        region: { type: string, description: A region code. }
        minAge: { type: integer }
        maxAge: { type: integer, description: 999 for an open-ended band. }
        monthlyCents: { type: integer }
    Operation:
      type: object
      required: [id, entity, entityId, op, baseVersion]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        entity: { type: string, enum: [client, dependent, simulation, sale, historyEntry] }
        entityId: { $ref: '#/components/schemas/Uuid' }
        op: { type: string, enum: [upsert, delete] }
        baseVersion: { type: integer, minimum: 0, description: 0 for a create. }
        isReplay: { type: boolean, description: Set on operations resent after server_restored. }
        payload:
          description: >
            All fields of a new record, or the changed fields of an existing one. A signing
            operation has the whole sale with status signed, and snapshot, signature and signedAt.
            Its contentHash is optional, and must match the server's if present. UUIDs are in lower
            case, and blank text means null. Payloads are validated one by one, so an invalid one
            fails only its own operation.
    OperationResult:
      type: object
      additionalProperties: false
      required: [opId, status]
      properties:
        opId: { $ref: '#/components/schemas/Uuid' }
        status: { type: string, enum: [ok, conflict, error] }
        version: { type: integer, description: Present when status is ok. }
        proposalNo: { type: string, description: Present when a signed sale was accepted. }
        serverRecord:
          description: Present when status is conflict.
          anyOf:
            - $ref: '#/components/schemas/Client'
            - $ref: '#/components/schemas/Dependent'
            - $ref: '#/components/schemas/Simulation'
            - $ref: '#/components/schemas/Sale'
            - $ref: '#/components/schemas/HistoryEntry'
        code: { type: string, description: Present when status is error. }
        message: { type: string, description: Present when status is error. }
    ChangePage:
      type: object
      additionalProperties: false
      required:
        [cursor, hasMore, clients, dependents, simulations, sales, historyEntries, removedClientIds]
      properties:
        cursor: { type: string }
        hasMore: { type: boolean }
        clients: { type: array, items: { $ref: '#/components/schemas/Client' } }
        dependents: { type: array, items: { $ref: '#/components/schemas/Dependent' } }
        simulations: { type: array, items: { $ref: '#/components/schemas/Simulation' } }
        sales: { type: array, items: { $ref: '#/components/schemas/Sale' } }
        historyEntries: { type: array, items: { $ref: '#/components/schemas/HistoryEntry' } }
        removedClientIds: { type: array, items: { $ref: '#/components/schemas/Uuid' } }
    Client:
      type: object
      additionalProperties: false
      required:
        [
          id,
          ownerId,
          name,
          taxId,
          birthDate,
          sex,
          phone,
          street,
          number,
          district,
          city,
          state,
          postalCode,
          createdAt,
          updatedAt,
          deleted,
          version,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        ownerId: { type: string }
        name: { type: string, maxLength: 200 }
        taxId: { type: string, pattern: '^\d{11}$' }
        birthDate: { $ref: '#/components/schemas/CalendarDate' }
        sex: { type: string, enum: [female, male, other] }
        phone: { type: string, pattern: '^\d{10,15}$' }
        email: { type: string, nullable: true }
        street: { type: string }
        number: { type: string }
        complement: { type: string, nullable: true }
        district: { type: string }
        city: { type: string }
        state: { type: string }
        postalCode: { type: string, pattern: '^\d{8}$' }
        lat: { type: number, nullable: true }
        lng: { type: number, nullable: true }
        notes: { type: string, nullable: true }
        createdAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deleted: { type: boolean }
        version: { type: integer }
    Dependent:
      type: object
      additionalProperties: false
      required: [id, clientId, name, birthDate, relationship, updatedAt, deleted, version]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        clientId: { $ref: '#/components/schemas/Uuid' }
        name: { type: string, maxLength: 200 }
        birthDate: { $ref: '#/components/schemas/CalendarDate' }
        relationship: { type: string, enum: [spouse, child, parent, other] }
        taxId: { type: string, nullable: true }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deleted: { type: boolean }
        version: { type: integer }
    Simulation:
      type: object
      additionalProperties: false
      required:
        [
          id,
          clientId,
          region,
          planIds,
          beneficiaryIds,
          beneficiaryAges,
          totals,
          catalogVersion,
          createdAt,
          version,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        clientId: { $ref: '#/components/schemas/Uuid' }
        region: { type: string }
        planIds: { type: array, maxItems: 3, items: { type: string } }
        beneficiaryIds: { type: array, items: { $ref: '#/components/schemas/Uuid' } }
        beneficiaryAges:
          type: array
          description: Ages on the simulation date, in the order of beneficiaryIds.
          items: { type: integer }
        totals:
          type: object
          description: Monthly cents by plan id; null for a plan with no price.
          additionalProperties: { type: integer, nullable: true }
        catalogVersion: { type: integer }
        createdAt: { $ref: '#/components/schemas/Instant' }
        version: { type: integer }
    Sale:
      type: object
      additionalProperties: false
      required:
        [
          id,
          clientId,
          ownerId,
          planId,
          planName,
          region,
          beneficiaryIds,
          monthlyTotalCents,
          startDate,
          paymentDay,
          status,
          createdAt,
          updatedAt,
          version,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        clientId: { $ref: '#/components/schemas/Uuid' }
        ownerId: { type: string, description: 'The creator, or the user who took the signature.' }
        simulationId: { type: string, nullable: true }
        previousSaleId:
          type: string
          nullable: true
          description: The rejected or superseded sale that this one replaces.
        planId: { type: string }
        planName: { type: string }
        region: { type: string }
        beneficiaryIds: { type: array, items: { $ref: '#/components/schemas/Uuid' } }
        monthlyTotalCents: { type: integer }
        startDate: { $ref: '#/components/schemas/CalendarDate' }
        paymentDay: { type: integer, minimum: 1, maximum: 28 }
        status:
          type: string
          enum: [draft, proposal, signed, submitted, approved, rejected, cancelled]
        snapshot:
          type: string
          nullable: true
          description: JSON text. Null unless status is proposal.
        signedAt: { type: string, format: date-time, nullable: true }
        repName: { type: string, nullable: true }
        contentHash: { type: string, nullable: true }
        proposalNo: { type: string, nullable: true, pattern: '^\d{4}-\d{8}$' }
        reviewFlags:
          type: array
          description: Sent only to supervisors and admins.
          items:
            type: string
            enum: [price_mismatch, catalog_outdated, duplicate_tax_id, client_reassigned]
        rejectReason: { type: string, nullable: true }
        decidedAt: { type: string, format: date-time, nullable: true }
        createdAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        version: { type: integer }
    SaleDocument:
      type: object
      additionalProperties: false
      required: [snapshot, signature, signedAt, repName, contentHash]
      properties:
        snapshot: { type: string, description: The JSON text that was signed. }
        signature: { type: string, description: 'A PNG of at most 200 KB, in base64.' }
        signedAt: { $ref: '#/components/schemas/Instant' }
        repName: { type: string }
        contentHash:
          type: string
          description: SHA-256 of snapshot, signature and signedAt, joined by line feeds.
    HistoryEntry:
      type: object
      additionalProperties: false
      required: [id, clientId, type, text, at, authorId, authorName, version]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        clientId: { $ref: '#/components/schemas/Uuid' }
        saleId: { type: string, nullable: true }
        type: { type: string, enum: [visit, call, message, status_change, note] }
        outcome:
          type: string
          nullable: true
          description: >
            The new status for status_change; otherwise not_home, interested, call_back or
            not_interested.
        text: { type: string }
        followUpAt: { type: string, format: date-time, nullable: true }
        at: { $ref: '#/components/schemas/Instant' }
        authorId: { type: string }
        authorName: { type: string }
        version: { type: integer }
