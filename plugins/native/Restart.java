package chores;

import android.app.Activity;
import android.content.Context;
import com.facebook.react.ReactApplication;
import com.facebook.react.ReactHost;
import com.facebook.react.bridge.Arguments;
import com.facebook.react.bridge.ReactContext;
import com.facebook.react.common.LifecycleState;
import com.facebook.react.jstasks.HeadlessJsTaskConfig;
import com.facebook.react.jstasks.HeadlessJsTaskContext;
import com.facebook.react.jstasks.HeadlessJsTaskEventListener;
import com.reactnativeandroidwidget.RNWidgetJsCommunication;

/** Replaces a running JavaScript runtime, once it has saved and closed its database. */
final class Restart {
    static void ifRunning(Context app) {
        ReactHost host = ((ReactApplication) app).getReactHost();
        ReactContext react = host.getCurrentReactContext();
        if (react == null || !react.hasActiveReactInstance()) return;
        HeadlessJsTaskContext tasks = HeadlessJsTaskContext.getInstance(react);
        int closing = tasks.startTask(new HeadlessJsTaskConfig("CloseForRestart", Arguments.createMap(), 0, true));
        tasks.addTaskEventListener(new HeadlessJsTaskEventListener() {
            @Override public void onHeadlessJsTaskStart(int task) {}

            @Override public void onHeadlessJsTaskFinish(int task) {
                if (task != closing) return;
                if (host.getLifecycleState() == LifecycleState.RESUMED) {
                    host.reload("A new zone or language");
                    return;
                }
                // A reload always ends resumed, and would then never learn of the next activity.
                Activity unseen = react.getCurrentActivity();
                if (unseen != null) unseen.finish();
                host.destroy("A new zone or language", null, isDestroyed -> {
                    RNWidgetJsCommunication.wake(app);
                    return kotlin.Unit.INSTANCE;
                });
            }
        });
    }
}
