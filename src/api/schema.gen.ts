// Generated from server/openapi.json by `npm run generate:api`.
export interface paths {
    "/sync/push": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Push Changes */
        post: operations["push_changes"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/pull": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Pull Changes */
        get: operations["pull_changes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{key}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Media */
        get: operations["download_media"];
        /** Upload Media */
        put: operations["upload_media"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{report_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Replace Report */
        put: operations["replace_report"];
        post?: never;
        /** Delete Report */
        delete: operations["delete_report"];
        options?: never;
        head?: never;
        /** Update Report */
        patch: operations["update_report"];
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Health
         * @description Answers 503 while the database is unreachable.
         */
        get: operations["get_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/request-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Code
         * @description Mails a one-time code. The reply is the same for a known and an unknown address.
         */
        post: operations["request_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Verify Code */
        post: operations["verify_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Current User */
        get: operations["get_current_user"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Out */
        post: operations["sign_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/entitlement": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Entitlement */
        get: operations["get_entitlement"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/request-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Request Office Code */
        post: operations["request_office_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/sign-in": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign In To Office */
        post: operations["sign_in_to_office"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Office Session */
        get: operations["get_office_session"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Out Of Office */
        post: operations["sign_out_of_office"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/shared/overview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Shared Overview */
        get: operations["get_shared_overview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/shared/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Shared Reports */
        get: operations["list_shared_reports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/shared/reports/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Shared Reports */
        get: operations["export_shared_reports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/shared/reports/{report_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Shared Report */
        get: operations["get_shared_report"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/shared/reports/{report_id}/pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Shared Pdf */
        get: operations["download_shared_pdf"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/shared/reports/{report_id}/media/{key}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Shared Media */
        get: operations["download_shared_media"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Reports */
        get: operations["list_reports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/reports/totals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Report Totals */
        get: operations["get_report_totals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/reports/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Reports */
        get: operations["export_reports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/reports/{report_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Report Detail */
        get: operations["get_report_detail"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/reports/{report_id}/pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Report Pdf */
        get: operations["download_report_pdf"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/reports/{report_id}/media/{key}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Report Media */
        get: operations["download_report_media"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/options/{entity}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Options */
        get: operations["list_options"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/setup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Setup Progress */
        get: operations["get_setup_progress"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/links": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Share Links */
        get: operations["list_share_links"];
        put?: never;
        /** Create Share Link */
        post: operations["create_share_link"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/links/{link_id}/revoke": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke Share Link */
        post: operations["revoke_share_link"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** ArticleInput */
        ArticleInput: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Name */
            name: string;
            /** Sku */
            sku?: string | null;
            unit: components["schemas"]["Unit"];
            /** Archived */
            archived?: boolean;
            /** Deletedat */
            deletedAt?: string | null;
        };
        /** ArticleRow */
        ArticleRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Name */
            name: string;
            /** Sku */
            sku: string | null;
            unit: components["schemas"]["Unit"];
            /** Archived */
            archived: boolean;
            /** Deletedat */
            deletedAt: string | null;
        };
        /** AuditProof */
        AuditProof: {
            /** Sequence */
            sequence: number;
            /** Chainvalue */
            chainValue: string;
        };
        /**
         * ClockFlag
         * @enum {string}
         */
        ClockFlag: "sealedAfterReceipt" | "sealedBeforeStart" | "sealedLongBeforeReceipt";
        /** CodeRequest */
        CodeRequest: {
            /** Email */
            email: string;
        };
        /** CodeVerification */
        CodeVerification: {
            /** Email */
            email: string;
            /** Code */
            code: string;
            /** Deviceid */
            deviceId: string;
            /** Logineventid */
            loginEventId?: string | null;
        };
        /** CreatedShareLink */
        CreatedShareLink: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Secret */
            secret: string;
            /** Reportcount */
            reportCount: number;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
        };
        /** CustomerInput */
        CustomerInput: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Name */
            name: string;
            /** Contactname */
            contactName?: string | null;
            /** Phone */
            phone?: string | null;
            /** Email */
            email?: string | null;
            /** Billingref */
            billingRef?: string | null;
            /** Notes */
            notes?: string | null;
            /** Deletedat */
            deletedAt?: string | null;
        };
        /** CustomerRow */
        CustomerRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Name */
            name: string;
            /** Contactname */
            contactName: string | null;
            /** Phone */
            phone: string | null;
            /** Email */
            email: string | null;
            /** Billingref */
            billingRef: string | null;
            /** Notes */
            notes: string | null;
            /** Deletedat */
            deletedAt: string | null;
        };
        /** Entitlement */
        Entitlement: {
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Active */
            active: boolean;
            /** Expiresat */
            expiresAt: string | null;
            /** Isowner */
            isOwner: boolean;
            /** Ownername */
            ownerName: string;
            /** Owneremail */
            ownerEmail: string;
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
            plan: components["schemas"]["Plan"];
        };
        /** ErrorBody */
        ErrorBody: {
            /** Code */
            code: string;
            /** Message */
            message: string;
            /** Field */
            field?: string | null;
        };
        /** Health */
        Health: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /**
         * LinkState
         * @enum {string}
         */
        LinkState: "active" | "expired" | "revoked";
        /** LoginEventInput */
        LoginEventInput: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Userid */
            userId?: string | null;
            /** Email */
            email?: string | null;
            /** Deviceid */
            deviceId: string;
            /**
             * At
             * Format: date-time
             */
            at: string;
            outcome: components["schemas"]["LoginOutcome"];
        };
        /**
         * LoginOutcome
         * @enum {string}
         */
        LoginOutcome: "success" | "failure";
        /** MachineInput */
        MachineInput: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Qrcode */
            qrCode: string;
            /** Locationlabel */
            locationLabel: string;
            /**
             * Customerid
             * Format: uuid
             */
            customerId: string;
            /** Installedat */
            installedAt?: string | null;
        };
        /** MachineRow */
        MachineRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Qrcode */
            qrCode: string;
            /** Locationlabel */
            locationLabel: string;
            /**
             * Customerid
             * Format: uuid
             */
            customerId: string;
            /** Installedat */
            installedAt: string | null;
            /** Mergedintoid */
            mergedIntoId: string | null;
            /** Lastservicereportid */
            lastServiceReportId: string | null;
            /** Lastrestockreportid */
            lastRestockReportId: string | null;
        };
        /** NewShareLink */
        NewShareLink: {
            /** Name */
            name: string;
            /** Lifetimedays */
            lifetimeDays: number;
            /** Reportid */
            reportId?: string | null;
            filter?: components["schemas"]["ReportFilter"] | null;
        };
        /** OfficeSession */
        OfficeSession: {
            user: components["schemas"]["UserProfile"];
            /** Timezone */
            timeZone: string;
            entitlement: components["schemas"]["Entitlement"];
        };
        /** OfficeSignIn */
        OfficeSignIn: {
            /** Email */
            email: string;
            /** Code */
            code: string;
        };
        /** Option */
        Option: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Label */
            label: string;
            /** Detail */
            detail: string | null;
        };
        /** OptionList */
        OptionList: {
            /** Options */
            options: components["schemas"]["Option"][];
            selected: components["schemas"]["Option"] | null;
        };
        /** Page[ReportListItem] */
        Page_ReportListItem_: {
            /** Items */
            items: components["schemas"]["ReportListItem"][];
            /** Page */
            page: number;
            /** Pagesize */
            pageSize: number;
            /** Hasmore */
            hasMore: boolean;
        };
        /** Page[ShareLinkItem] */
        Page_ShareLinkItem_: {
            /** Items */
            items: components["schemas"]["ShareLinkItem"][];
            /** Page */
            page: number;
            /** Pagesize */
            pageSize: number;
            /** Hasmore */
            hasMore: boolean;
        };
        /** PhotoContent */
        PhotoContent: {
            /** Id */
            id: string;
            /** Takenat */
            takenAt: string;
            /** Sha256 */
            sha256: string;
        };
        /** Plan */
        Plan: {
            /** Price */
            price: string | null;
            /** Period */
            period: string | null;
            /** Termsurl */
            termsUrl: string | null;
            /** Privacyurl */
            privacyUrl: string | null;
            /** Contact */
            contact: string | null;
        };
        /** PullResponse */
        PullResponse: {
            /** Customers */
            customers: components["schemas"]["CustomerRow"][];
            /** Articles */
            articles: components["schemas"]["ArticleRow"][];
            /** Machines */
            machines: components["schemas"]["MachineRow"][];
            /** Reports */
            reports: components["schemas"]["ReportRow"][];
            /** Cursor */
            cursor: string;
            /** Hasmore */
            hasMore: boolean;
            /**
             * Syncepoch
             * Format: uuid
             */
            syncEpoch: string;
        };
        /**
         * PushRequest
         * @description Describes the body. Rows are validated one by one, so an invalid row fails alone.
         */
        PushRequest: {
            /** Customers */
            customers?: components["schemas"]["CustomerInput"][];
            /** Articles */
            articles?: components["schemas"]["ArticleInput"][];
            /** Machines */
            machines?: components["schemas"]["MachineInput"][];
            /** Reports */
            reports?: components["schemas"]["ReportInput"][];
            /** Loginevents */
            loginEvents?: components["schemas"]["LoginEventInput"][];
        };
        /** PushResponse */
        PushResponse: {
            /** Results */
            results: components["schemas"]["PushResult"][];
        };
        /** PushResult */
        PushResult: {
            /**
             * Entity
             * @enum {string}
             */
            entity: "customer" | "article" | "machine" | "report" | "loginEvent";
            /** Id */
            id: string;
            /** Status */
            status: number;
            /** Code */
            code: string;
            /** Message */
            message?: string | null;
            /** Storedrow */
            storedRow?: components["schemas"]["CustomerRow"] | components["schemas"]["ArticleRow"] | components["schemas"]["MachineRow"] | null;
            /** Receivedat */
            receivedAt?: string | null;
            auditProof?: components["schemas"]["AuditProof"] | null;
        };
        /** RecordStatus */
        RecordStatus: {
            /** Ishashvalid */
            isHashValid: boolean;
            /** Iscorrected */
            isCorrected: boolean;
            /** Hascustomermismatch */
            hasCustomerMismatch: boolean;
            clockFlag: components["schemas"]["ClockFlag"] | null;
            /** Missingmediakeys */
            missingMediaKeys: string[];
        };
        /** ReportContent */
        ReportContent: {
            /**
             * Version
             * @constant
             */
            version: 1;
            /** Id */
            id: string;
            /** Orgid */
            orgId: string;
            /** Machineid */
            machineId: string;
            /** Customerid */
            customerId: string;
            /** Technicianid */
            technicianId: string;
            /** Startedat */
            startedAt: string;
            /** Sealedat */
            sealedAt: string;
            /** Notes */
            notes: string | null;
            /** Correctsreportid */
            correctsReportId: string | null;
            /** Machinecode */
            machineCode: string;
            /** Locationlabel */
            locationLabel: string;
            /** Customername */
            customerName: string;
            /** Technicianname */
            technicianName: string;
            /** Tasks */
            tasks: components["schemas"]["TaskContent"][];
            /** Restocklines */
            restockLines: components["schemas"]["RestockLineContent"][];
            /** Photos */
            photos: components["schemas"]["PhotoContent"][];
            /** Signatures */
            signatures: components["schemas"]["SignatureContent"][];
        };
        /** ReportDetail */
        ReportDetail: {
            content: components["schemas"]["ReportContent"];
            /** Contenthash */
            contentHash: string;
            /**
             * Receivedat
             * Format: date-time
             */
            receivedAt: string;
            auditProof: components["schemas"]["AuditProof"];
            status: components["schemas"]["RecordStatus"];
            /** Originalid */
            originalId: string | null;
            /** Correctionid */
            correctionId: string | null;
        };
        /** ReportFilter */
        ReportFilter: {
            /** From */
            from?: string | null;
            /** To */
            to?: string | null;
            /** Customerid */
            customerId?: string | null;
            /** Machineid */
            machineId?: string | null;
            /** Technicianid */
            technicianId?: string | null;
            /** Articleid */
            articleId?: string | null;
            /** Invoicebatchid */
            invoiceBatchId?: string | null;
            task?: components["schemas"]["TaskType"] | null;
            /**
             * Text
             * @default
             */
            text?: string;
            /**
             * Latestonly
             * @default false
             */
            latestOnly?: boolean;
        };
        /** ReportInput */
        ReportInput: {
            content: components["schemas"]["ReportContent"];
            /** Contenthash */
            contentHash: string;
        };
        /** ReportListItem */
        ReportListItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Sealedat
             * Format: date-time
             */
            sealedAt: string;
            /** Machinecode */
            machineCode: string;
            /** Locationlabel */
            locationLabel: string;
            /** Customername */
            customerName: string;
            /** Technicianname */
            technicianName: string;
            /** Tasktypes */
            taskTypes: components["schemas"]["TaskType"][];
            /** Linecount */
            lineCount: number;
            status: components["schemas"]["RecordStatus"];
        };
        /** ReportRow */
        ReportRow: {
            content: components["schemas"]["ReportContent"];
            /** Contenthash */
            contentHash: string;
            /**
             * Receivedat
             * Format: date-time
             */
            receivedAt: string;
            auditProof: components["schemas"]["AuditProof"];
            /**
             * Machineid
             * Format: uuid
             */
            machineId: string;
            /** Correctedbyid */
            correctedById: string | null;
        };
        /** ReportTotals */
        ReportTotals: {
            /** Reportcount */
            reportCount: number;
            /** Visitcount */
            visitCount: number;
            /** Servicedmachinecount */
            servicedMachineCount: number;
            /** Linecount */
            lineCount: number;
            /** Notinvoicedcount */
            notInvoicedCount: number;
            /** Machinecount */
            machineCount: number;
        };
        /** RestockLineContent */
        RestockLineContent: {
            /** Id */
            id: string;
            /** Articleid */
            articleId: string;
            /** Articlename */
            articleName: string;
            /** Sku */
            sku: string | null;
            unit: components["schemas"]["Unit"];
            /** Quantity */
            quantity: number;
            /** Batch */
            batch: string | null;
            /** Expiry */
            expiry: string | null;
        };
        /**
         * Role
         * @enum {string}
         */
        Role: "technician" | "admin";
        /** SetupProgress */
        SetupProgress: {
            /** Hascustomers */
            hasCustomers: boolean;
            /** Hasmachines */
            hasMachines: boolean;
            /** Hasarticles */
            hasArticles: boolean;
            /** Hastechnicians */
            hasTechnicians: boolean;
            /** Hasreports */
            hasReports: boolean;
        };
        /** ShareLinkItem */
        ShareLinkItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Reportcount */
            reportCount: number;
            /** Createdbyname */
            createdByName: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
            state: components["schemas"]["LinkState"];
        };
        /** SharedOverview */
        SharedOverview: {
            /** Name */
            name: string;
            /** Orgname */
            orgName: string;
            /** Timezone */
            timeZone: string;
            /** Reportcount */
            reportCount: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
            /** Onlyreportid */
            onlyReportId: string | null;
        };
        /** SignIn */
        SignIn: {
            /** Token */
            token: string;
            user: components["schemas"]["UserProfile"];
        };
        /** SignatureContent */
        SignatureContent: {
            /** Id */
            id: string;
            /**
             * Role
             * @enum {string}
             */
            role: "employee" | "customer";
            /** Signername */
            signerName: string;
            /** Signedat */
            signedAt: string;
            /** Sha256 */
            sha256: string;
        };
        /** StoredMedia */
        StoredMedia: {
            /** Remotekey */
            remoteKey: string;
        };
        /** TaskContent */
        TaskContent: {
            /** Id */
            id: string;
            type: components["schemas"]["TaskType"];
            /** Note */
            note: string | null;
        };
        /**
         * TaskType
         * @enum {string}
         */
        TaskType: "cleaning" | "installation" | "refill" | "repair" | "inspection" | "removal" | "other";
        /**
         * Unit
         * @enum {string}
         */
        Unit: "piece" | "box" | "kg";
        /** UserProfile */
        UserProfile: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            /** Displayname */
            displayName: string;
            role: components["schemas"]["Role"];
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Orgname */
            orgName: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    push_changes: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PushResponse"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    pull_changes: {
        parameters: {
            query?: {
                since?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PullResponse"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    download_media: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                key: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                    "image/png": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    upload_media: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                key: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "image/jpeg": string;
                "image/png": string;
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StoredMedia"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    replace_report: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_report: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_report: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    request_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    verify_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeVerification"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignIn"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_current_user: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserProfile"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    sign_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_entitlement: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Entitlement"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    request_office_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    sign_in_to_office: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OfficeSignIn"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_office_session: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OfficeSession"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    sign_out_of_office: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_shared_overview: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SharedOverview"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_shared_reports: {
        parameters: {
            query?: {
                page?: number;
                sort?: "sealed" | "machine" | "customer" | "technician";
                direction?: "asc" | "desc";
                from?: string | null;
                to?: string | null;
                customerId?: string | null;
                machineId?: string | null;
                technicianId?: string | null;
                articleId?: string | null;
                invoiceBatchId?: string | null;
                task?: components["schemas"]["TaskType"] | null;
                text?: string;
                latestOnly?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ReportListItem_"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    export_shared_reports: {
        parameters: {
            query: {
                sort?: "sealed" | "machine" | "customer" | "technician";
                direction?: "asc" | "desc";
                from?: string | null;
                to?: string | null;
                customerId?: string | null;
                machineId?: string | null;
                technicianId?: string | null;
                articleId?: string | null;
                invoiceBatchId?: string | null;
                task?: components["schemas"]["TaskType"] | null;
                text?: string;
                latestOnly?: boolean;
                format: "csv" | "xlsx";
                rows?: "reports" | "lines";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_shared_report: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    download_shared_pdf: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    download_shared_media: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
                key: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_reports: {
        parameters: {
            query?: {
                page?: number;
                sort?: "sealed" | "machine" | "customer" | "technician";
                direction?: "asc" | "desc";
                from?: string | null;
                to?: string | null;
                customerId?: string | null;
                machineId?: string | null;
                technicianId?: string | null;
                articleId?: string | null;
                invoiceBatchId?: string | null;
                task?: components["schemas"]["TaskType"] | null;
                text?: string;
                latestOnly?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ReportListItem_"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_report_totals: {
        parameters: {
            query?: {
                from?: string | null;
                to?: string | null;
                customerId?: string | null;
                machineId?: string | null;
                technicianId?: string | null;
                articleId?: string | null;
                invoiceBatchId?: string | null;
                task?: components["schemas"]["TaskType"] | null;
                text?: string;
                latestOnly?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportTotals"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    export_reports: {
        parameters: {
            query: {
                sort?: "sealed" | "machine" | "customer" | "technician";
                direction?: "asc" | "desc";
                from?: string | null;
                to?: string | null;
                customerId?: string | null;
                machineId?: string | null;
                technicianId?: string | null;
                articleId?: string | null;
                invoiceBatchId?: string | null;
                task?: components["schemas"]["TaskType"] | null;
                text?: string;
                latestOnly?: boolean;
                format: "csv" | "xlsx";
                rows?: "reports" | "lines";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_report_detail: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    download_report_pdf: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    download_report_media: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
                key: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_options: {
        parameters: {
            query?: {
                text?: string;
                selectedId?: string | null;
            };
            header?: never;
            path: {
                entity: "customers" | "machines" | "technicians" | "articles";
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OptionList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_setup_progress: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SetupProgress"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_share_links: {
        parameters: {
            query?: {
                page?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ShareLinkItem_"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_share_link: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewShareLink"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CreatedShareLink"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    revoke_share_link: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                link_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
}
