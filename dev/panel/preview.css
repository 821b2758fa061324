.preview {
    display: flex;
    flex: 1;
    min-width: 0;
    font:
        14px/20px Figtree_400Regular,
        sans-serif;
}

:where(.phone-frame, .panel *, .closed-app *) {
    box-sizing: border-box;
    margin: 0;
    border: 0;
    font: inherit;
}
.phone-frame {
    position: relative;
    display: flex;
    flex: 1;
    flex-direction: column;
    min-width: 0;
    overflow: hidden;
    transition: background-color 250ms;
}

/* The search field marks its focus with its border. */
.phone-frame input {
    outline: none;
}

.visually-hidden {
    position: absolute;
    clip-path: inset(50%);
}

.closed-app {
    display: grid;
    gap: 12px;
    margin: auto;
    text-align: center;
}

.panel {
    display: none;
    flex-wrap: wrap;
    gap: 12px;
    align-items: flex-start;
    max-height: 100%;
    overflow-y: auto;
    color: #f1eee8;
    color-scheme: dark;
}

.panel-column {
    display: grid;
    gap: 16px;
    width: 280px;
}

.panel section {
    display: grid;
    gap: 10px;
    padding: 16px;
    border-radius: 16px;
    background: #34302b;
}

.panel h1 {
    font:
        26px/32px Fraunces_600SemiBold,
        serif;
}

.panel h2 {
    color: #c4bcae;
    font:
        12px/16px Figtree_600SemiBold,
        sans-serif;
    letter-spacing: 1.2px;
    text-transform: uppercase;
}

.panel label,
.control-row {
    display: flex;
    gap: 10px;
    align-items: center;
}

.panel button,
.panel select,
.panel input[type="number"],
.closed-app button {
    flex: auto;
    height: 40px;
    padding: 0 12px;
    border-radius: 10px;
    background: #4d473f;
    color: #f1eee8;
}

.panel button:hover,
.closed-app button:hover {
    background: #5e574d;
    cursor: pointer;
}

.panel input[type="number"] {
    width: 80px;
    background: #23201c;
}

.panel input[type="checkbox"] {
    width: 18px;
    height: 18px;
    accent-color: #e6bb4f;
}

.current-date {
    font:
        20px/26px Fraunces_600SemiBold,
        serif;
}

.widget-output {
    width: 352px;
}

.lock-screen-output {
    width: 160px;
}

.lock-screen-output img {
    width: 100%;
    border-radius: 16px;
}

@media (min-width: 820px) {
    .preview {
        gap: 24px;
        align-items: center;
        justify-content: center;
        padding: 20px;
        background: #23201c;
    }
    .phone-frame {
        flex: none;
        width: 390px;
        height: min(844px, 100%);
        padding: 36px 0 20px;
        border-radius: 44px;
        box-shadow:
            0 0 0 8px #0c0b0a,
            0 0 0 9px #4d473f;
    }
    .panel {
        display: flex;
    }
}
